import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SEXES } from '@/core/roster/athlete';
import { MAX_CLASS_LIST_ROWS } from '@/core/roster/classList/readTable';
import { formatNumber } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { saveAthletes } from '@/state/roster';

import { GroupField } from '../shared/GroupField';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { AthletePreview } from './AthletePreview';
import { ColumnRoles } from './ColumnRoles';
import { useClassList } from './useClassList';

export const ClassListScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useClassList();
  const hasText = list.text.trim() !== '';
  const allowLeaving = useLeaveGuard(hasText);
  const { added, updated } = list.merged;

  const applyList = () => {
    saveAthletes([...updated, ...added]);
    allowLeaving();
    navigation.goBack();
  };

  const getTextError = () => {
    if (list.isTooLarge) return t('classList.tooLarge', { max: formatNumber(MAX_CLASS_LIST_ROWS) });
    return hasText && list.athletes.length === 0 ? t('classList.noNames') : undefined;
  };

  return (
    <Screen
      title={t('paste.open')}
      footer={
        <Button
          label={
            added.length > 0 ? t('classList.apply', { count: added.length }) : t('common.done')
          }
          testID="paste-apply"
          disabled={!list.isValid}
          onPress={applyList}
        />
      }
    >
      <ScrollBody>
        <Card>
          <FormField
            label={t('classList.label')}
            placeholder={t('classList.placeholder')}
            testID="paste-text"
            multiline
            autoCorrect={false}
            value={list.text}
            error={getTextError()}
            onChangeText={list.setText}
          />
          <GroupField value={list.group} onChange={list.setGroup} />
        </Card>
        {!hasText && <Notice icon="lock-closed-outline" message={t('classList.privacy')} />}
        {list.ambiguousCodes.map((code) => {
          const question = t('classList.sexQuestion', { code: code.toUpperCase() });
          return (
            <Card key={code} tab={t('person.sex')}>
              <Text>{question}</Text>
              <ChipGroup
                label={question}
                arrangement="fill"
                options={SEXES.map((sex) => ({ value: sex, label: t(`sex.${sex}`) }))}
                value={list.sexAnswers.get(code)}
                onChange={(sex) => list.answerSexCode(code, sex)}
              />
            </Card>
          );
        })}
        {list.roles.length > 1 && <ColumnRoles list={list} />}
        {hasText && <AthletePreview list={list} />}
      </ScrollBody>
    </Screen>
  );
};
