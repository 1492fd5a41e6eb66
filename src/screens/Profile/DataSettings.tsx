import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { useShowDialog } from '@/components/modals/DialogHost';
import { useShowToast } from '@/components/modals/ToastHost';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListRow } from '@/components/ui/ListRow';
import { MAX_BACKUP_MEGABYTES, type Backup, type BackupError } from '@/core/backup/backupFile';
import { formatDate } from '@/i18n/format';
import { deleteAllData } from '@/state/appLifecycle';
import { pickBackup, restoreBackup, shareBackup } from '@/state/backup';

import { useReportFailure } from '../shared/useReportFailure';

export const DataSettings = () => {
  const { t, i18n } = useTranslation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  const [restoreError, setRestoreError] = useState<BackupError | 'tooLarge'>();

  const applyBackup = async (backup: Backup) => {
    await restoreBackup(backup);
    // The backup may have changed the language, which `t` does not know yet.
    showToast({ message: i18n.t('backup.restored') });
  };

  const confirmRestore = (backup: Backup) => {
    const contents = [
      t('count.workouts', { count: backup.workouts.length }),
      t('count.sessions', { count: backup.sessions.length }),
      t('count.results', { count: backup.results.length }),
      t('count.athletes', { count: backup.athletes.length }),
    ];
    showDialog({
      title: t('backup.restoreTitle', { date: formatDate(backup.exportedAt) }),
      message: `${contents.join('\n')}\n\n${t('backup.restoreMessage')}`,
      confirmLabel: t('backup.restoreConfirm'),
      onConfirm: () => reportFailure(applyBackup(backup), t('profile.languageFailed')),
    });
  };

  const chooseBackup = async () => {
    setRestoreError(undefined);
    const picked = await pickBackup();
    if (typeof picked === 'object') confirmRestore(picked);
    else setRestoreError(picked);
  };

  const confirmDeleteAll = () =>
    showDialog({
      title: t('profile.deleteAllTitle'),
      message: t('profile.deleteAllMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => reportFailure(deleteAllData(), t('profile.deleteAllFailed')),
    });

  return (
    <Section title={t('profile.data')}>
      <ListRow
        icon="share-outline"
        title={t('backup.create')}
        subtitle={t('backup.createHint')}
        onPress={() => reportFailure(shareBackup(), t('common.shareFailed'))}
      />
      <ListRow
        icon="download-outline"
        title={t('backup.restore')}
        subtitle={t('backup.restoreHint')}
        onPress={() => reportFailure(chooseBackup(), t('backup.unreadable'))}
      />
      <ErrorText
        message={restoreError && t(`backup.errors.${restoreError}`, { max: MAX_BACKUP_MEGABYTES })}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('profile.deleteAll')}
        onPress={confirmDeleteAll}
      />
    </Section>
  );
};
