import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { NumberedRow } from '@/components/ui/NumberedRow';
import { Text } from '@/components/ui/Text';
import { MAX_ATHLETE_NAME_LENGTH, validateAthleteName } from '@/core/roster/athlete';
import { joinParts } from '@/i18n/format';
import { describePerson } from '@/i18n/personText';

import type { ClassList } from './useClassList';

const ROWS_PER_PAGE = 50;

export const AthletePreview = ({
  list: { athletes, skippedLines, merged, shortenName },
}: {
  list: ClassList;
}) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(ROWS_PER_PAGE);
  const longNames = athletes.filter((athlete) => athlete.needsShortening).slice(0, shownCount);

  return (
    <>
      {longNames.map(({ rowIndex, name }) => {
        const errorCode = validateAthleteName(name);
        return (
          <Card key={rowIndex}>
            <FormField
              label={t('classList.shorten')}
              value={name}
              error={errorCode && t(`input.${errorCode}`, { max: MAX_ATHLETE_NAME_LENGTH })}
              onChangeText={(text) => shortenName(rowIndex, text)}
            />
          </Card>
        );
      })}
      {merged.updated.length > 0 && (
        <Notice message={t('classList.alreadyStored', { count: merged.updated.length })} />
      )}
      {skippedLines.length > 0 && (
        <Text variant="small" tone="muted" numberOfLines={6}>
          {t('paste.skipped', { lines: joinParts(...skippedLines.slice(0, ROWS_PER_PAGE)) })}
        </Text>
      )}
      {athletes.length > 0 && (
        <Card tab={t('count.athletes', { count: athletes.length })}>
          <View>
            {athletes.slice(0, shownCount).map((athlete, index) => (
              <NumberedRow
                key={athlete.rowIndex}
                index={index}
                title={athlete.name}
                detail={joinParts(
                  describePerson(athlete),
                  athlete.group,
                  athlete.unreadCells.length > 0 &&
                    t('classList.unread', { cells: athlete.unreadCells.join(', ') }),
                )}
              />
            ))}
          </View>
          {athletes.length > shownCount && (
            <Button
              variant="secondary"
              label={t('common.showMore')}
              onPress={() => setShownCount(shownCount + ROWS_PER_PAGE)}
            />
          )}
        </Card>
      )}
    </>
  );
};
