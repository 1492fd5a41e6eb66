import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoreError, ScoreForm, ScoreTexts } from '@/core/fieldTests/scoreForm';
import { describeRule } from '@/i18n/describeRule';
import { joinParts } from '@/i18n/format';
import { layout } from '@/theme/layoutStyles';

import { ErrorText } from '../ui/ErrorText';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';
import { NEXT_FIELD_PROPS, type FocusChain } from './focusChain';

interface ScoreFieldsProps {
  form: ScoreForm;
  texts: ScoreTexts;
  error?: ScoreError;
  onChange: (texts: ScoreTexts) => void;
  focusChain: FocusChain;
  /** Set for a row of a team's form. */
  athlete?: { name: string; index: number };
}

const styles = StyleSheet.create({
  field: { flexBasis: 104, flexGrow: 1, justifyContent: 'flex-end' },
});

export const ScoreFields = ({
  form,
  texts,
  error,
  onChange,
  focusChain,
  athlete,
}: ScoreFieldsProps) => {
  const { t } = useTranslation();
  const firstChainIndex = (athlete?.index ?? 0) * form.fields.length;
  return (
    <View style={layout.tightStack}>
      <View style={layout.wrappingRow}>
        {form.fields.map(({ id, label: labelKey, ordinal, rule }, index) => {
          const label = t(`field.${labelKey}`, { number: ordinal });
          return (
            <FormField
              key={id}
              ref={(input) => focusChain.registerInput(firstChainIndex + index, input)}
              label={label}
              aria-label={joinParts(athlete?.name, label)}
              unit={rule.unit && t(`unit.${rule.unit}`)}
              inputMode={rule.step === 1 ? 'numeric' : 'decimal'}
              testID={`field-${id}`}
              value={texts[id] ?? ''}
              isInvalid={error?.fieldId === id}
              containerStyle={styles.field}
              onChangeText={(text) => onChange({ ...texts, [id]: text })}
              onSubmitEditing={() => focusChain.focusAfter(firstChainIndex + index)}
              {...NEXT_FIELD_PROPS}
            />
          );
        })}
      </View>
      <ErrorText
        message={
          error && (error.code === 'range' ? describeRule(error.rule) : t('input.stageOrSpeed'))
        }
      />
      {form.hint && !athlete && (
        <Text variant="small" tone="muted">
          {t(`formHint.${form.hint}`)}
        </Text>
      )}
    </View>
  );
};
