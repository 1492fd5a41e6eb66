import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { NumberedRow } from '@/components/ui/NumberedRow';
import { Text } from '@/components/ui/Text';
import { parseExerciseList } from '@/core/exercises/parseExerciseList';
import { applyExerciseList } from '@/core/workouts/draft';
import { isExerciseTooLong } from '@/core/workouts/validateWorkout';
import { WORKOUT_LIMITS } from '@/core/workouts/workout';
import { joinParts } from '@/i18n/format';
import { useDraftStore } from '@/state/draft';
import { layout } from '@/theme/layoutStyles';

/** Opens the sheet that turns a pasted list into rounds. Closing the sheet keeps the text. */
export const PasteListButton = () => {
  const { t } = useTranslation();
  const { editDraft } = useDraftStore();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const { names, skippedLines, error } = parseExerciseList(text);

  const applyList = () => {
    editDraft((draft) => applyExerciseList(draft, names));
    setText('');
    setIsOpen(false);
  };

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="clipboard-outline"
        label={t('paste.open')}
        testID="paste-list"
        style={layout.shrink}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('paste.open')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('editor.paste.apply', { count: names.length })}
              testID="paste-apply"
              disabled={names.length === 0 || error !== undefined}
              onPress={applyList}
            />
          }
        >
          <ScrollBody>
            <FormField
              label={t('editor.paste.label')}
              placeholder={t('editor.paste.placeholder')}
              testID="paste-text"
              multiline
              autoCorrect={false}
              value={text}
              error={
                error &&
                t(`editor.paste.errors.${error}`, { ...WORKOUT_LIMITS, found: names.length })
              }
              onChangeText={setText}
            />
            {skippedLines.length > 0 && (
              <Text variant="small" tone="muted">
                {t('paste.skipped', { lines: joinParts(...skippedLines) })}
              </Text>
            )}
            <View>
              {names.slice(0, WORKOUT_LIMITS.maxRounds).map((name, index) => (
                <NumberedRow key={index} index={index} title={name}>
                  {isExerciseTooLong(name) && (
                    <Text variant="label" tone="danger">
                      {t('editor.paste.tooLong')}
                    </Text>
                  )}
                </NumberedRow>
              ))}
            </View>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
};
