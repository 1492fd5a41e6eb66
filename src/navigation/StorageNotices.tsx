import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { groupItems } from '@/core/arrays';
import { retryFailedWrites } from '@/state/appLifecycle';
import { dismissReadProblems, useStorageStatus } from '@/state/persistence/storageStatus';
import { GUTTER, SPACE } from '@/theme/metrics';

const styles = StyleSheet.create({
  notices: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});

export const StorageNotices = () => {
  const { t } = useTranslation();
  const { readProblems, failedWrites } = useStorageStatus();
  if (readProblems.length === 0 && failedWrites.length === 0) return null;

  const readMessage = [...groupItems(readProblems, ({ problem }) => problem)]
    .map(([problem, documents]) =>
      t(`storage.${problem}`, {
        names: documents.map(({ name }) => t(`storage.documents.${name}`)).join(', '),
      }),
    )
    .join('\n');

  return (
    <View style={styles.notices}>
      {readProblems.length > 0 && (
        <Notice
          isError
          message={readMessage}
          action={{ label: t('common.close'), onPress: dismissReadProblems }}
        />
      )}
      {failedWrites.length > 0 && (
        <Notice
          isError
          message={t('storage.writeFailed')}
          action={{ label: t('common.retry'), onPress: retryFailedWrites }}
        />
      )}
    </View>
  );
};
