import { useState } from 'react';

/**
 * Which of `submissions` the desk accepts. All that the screen opened with are selected. One that a
 * guest adds or changes afterwards is not, because nobody has compared it with a document.
 */
export function useSubmissionSelection(submissions) {
  const [comparedVersions, setComparedVersions] = useState(() =>
    Object.fromEntries(submissions.map(({ id, version }) => [id, version])),
  );
  const [deselectedIds, setDeselectedIds] = useState([]);

  const isChanged = ({ id, version }) => version > (comparedVersions[id] ?? 0);
  const isSelected = (submission) =>
    !isChanged(submission) && !deselectedIds.includes(submission.id);

  function markCompared({ id, version }) {
    setComparedVersions((versions) => ({ ...versions, [id]: version }));
  }

  function toggleSubmission(submission) {
    const otherIds = deselectedIds.filter((id) => id !== submission.id);
    setDeselectedIds(isSelected(submission) ? [...otherIds, submission.id] : otherIds);
    markCompared(submission);
  }

  return {
    selectedSubmissions: submissions.filter(isSelected),
    isChanged,
    isSelected,
    markCompared,
    toggleSubmission,
  };
}
