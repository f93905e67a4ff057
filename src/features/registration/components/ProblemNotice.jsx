import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, Row, Text, TextButton } from '../../../components';
import { spacing } from '../../../theme';
import { explainProblem } from '../problems';

const UNCERTAIN_PROBLEMS = ['database_restored', 'service_unavailable', 'unconfirmed'];

/**
 * Explains a `failure`, which has the registration fields of a guest. `actions` are
 * `{ label, onPress }`.
 */
export function ProblemNotice({ failure, title, hint, actions = [] }) {
  const { t } = useTranslation();
  const { registrationProblem, registrationError, registrationErrorCode } = failure;
  const tint = UNCERTAIN_PROBLEMS.includes(registrationProblem) ? 'amber' : 'red';
  // The offline cache stores `registrationErrorCode` but not `registrationError`.
  const hasServiceText = Boolean(registrationErrorCode) && registrationError !== undefined;
  return (
    <Notice tint={tint} title={title} message={explainProblem(registrationProblem)}>
      {hint && (
        <Text variant="secondary" color={tint}>
          {hint}
        </Text>
      )}
      {hasServiceText && (
        <Text selectable variant="caption" color={tint} style={styles.serviceText}>
          {t('registration.serviceText', { code: registrationErrorCode, text: registrationError })}
        </Text>
      )}
      {actions.length > 0 && (
        <Row gap="lg" isWrapping style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} color={tint} requiresConnection {...action} />
          ))}
        </Row>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  serviceText: { marginTop: spacing.xs },
  actions: { marginBottom: -spacing.md },
});
