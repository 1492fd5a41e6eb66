import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoreError, ScoreField, ScoreForm, ScoreTexts } from '@/core/fieldTests/scoreForm';
import { describeRule } from '@/i18n/describeRule';
import { joinParts } from '@/i18n/format';
import { layout } from '@/theme/layoutStyles';

import { useRevealedView } from '../layout/scrollReveal';
import { ErrorText } from '../ui/ErrorText';
import { FormField } from '../ui/FormField';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import type { FocusChain } from './focusChain';

/** With more fields than this, an athlete's name takes a line of its own. */
const MAX_FIELDS_BESIDE_NAME = 2;

interface ScoreFieldsProps {
  form: ScoreForm;
  texts: ScoreTexts;
  error?: ScoreError;
  onChange: (texts: ScoreTexts) => void;
  focusChain: FocusChain;
  /** Set for a team's form, where the fields form one compact row beside the name. */
  athlete?: { name: string; index: number };
}

const styles = StyleSheet.create({
  field: { flexBasis: 104, flexGrow: 1, justifyContent: 'flex-end' },
  compactField: { flexBasis: 88, flexGrow: 1 },
  name: { flexBasis: 72, flexGrow: 2, alignSelf: 'center' },
  fullWidthName: { flexBasis: '100%' },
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
  const [focusedFieldId, setFocusedFieldId] = useState<string>();
  const viewRef = useRevealedView(focusedFieldId !== undefined && 'focus');

  const renderField = ({ id, label: labelKey, ordinal, rule }: ScoreField, fieldIndex: number) => {
    const label = t(`field.${labelKey}`, { number: ordinal });
    const unit = rule.unit && t(`unit.${rule.unit}`);
    const chainIndex = (athlete?.index ?? 0) * form.fields.length + fieldIndex;
    const inputProps = {
      ...focusChain.getInputProps(chainIndex),
      inputMode: rule.step === 1 ? ('numeric' as const) : ('decimal' as const),
      testID: `field-${id}`,
      value: texts[id] ?? '',
      isInvalid: error?.fieldId === id,
      onChangeText: (text: string) => onChange({ ...texts, [id]: text }),
    };
    if (!athlete)
      return (
        <FormField
          key={id}
          label={label}
          unit={unit}
          containerStyle={styles.field}
          {...inputProps}
        />
      );
    return (
      <View key={id} style={styles.compactField}>
        <Input
          aria-label={joinParts(athlete.name, label)}
          placeholder={ordinal === undefined ? (unit ?? label) : label}
          maxFontSizeMultiplier={1.3}
          onFocus={() => setFocusedFieldId(id)}
          onBlur={() => setFocusedFieldId((current) => (current === id ? undefined : current))}
          {...inputProps}
        />
      </View>
    );
  };

  return (
    <View ref={viewRef} collapsable={false} style={layout.tightStack}>
      <View style={layout.wrappingRow}>
        {athlete && (
          <Text
            variant="label"
            style={[
              styles.name,
              form.fields.length > MAX_FIELDS_BESIDE_NAME && styles.fullWidthName,
            ]}
          >
            {athlete.name}
          </Text>
        )}
        {form.fields.map(renderField)}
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
