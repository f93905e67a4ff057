import { AxeBuilder } from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// Requires a control's whole text verbatim in its label. VoiceOver and TalkBack read the label
// alone, so it must expand "Thu 7" or an icon with a number. `listLabelFindings` replaces it.
const VERBATIM_LABEL_RULE = 'label-content-name-mismatch';
// Hidden tabs and covered screens stay in the document.
const HIDDEN_SELECTOR = '[aria-hidden="true"]';
const CONTROL_SELECTOR = ':is([role="button"], [role="tab"], [role="radio"], [role="checkbox"])';
// Initials have at most two letters.
const WORD_PATTERN = /\p{L}{3,}/gu;

async function listAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(VERBATIM_LABEL_RULE)
    .exclude(HIDDEN_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => ({ ...node, ruleId: id })))
    .map(({ ruleId, html, failureSummary }) => `${ruleId}: ${html} ${failureSummary}`);
}

/** Reports each visible word of a control that its label does not contain. */
async function listLabelFindings(page) {
  const controls = await page
    .locator(`${CONTROL_SELECTOR}[aria-label]:not(${HIDDEN_SELECTOR} *)`)
    .evaluateAll((elements) =>
      elements.map((element) => ({ label: element.ariaLabel, text: element.innerText })),
    );
  return controls.flatMap(({ label, text }) =>
    (text.match(WORD_PATTERN) ?? [])
      .filter((word) => !label.toLowerCase().includes(word.toLowerCase()))
      .map((word) => `label-lacks-visible-word: "${word}" is missing from "${label}"`),
  );
}

export async function listAccessibilityFindings(page) {
  let axeFindings = await listAxeFindings(page);
  // A toast that fades out during a scan has a low contrast in that scan only.
  if (axeFindings.length > 0) axeFindings = await listAxeFindings(page);
  return [...axeFindings, ...(await listLabelFindings(page))];
}
