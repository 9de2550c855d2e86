import type { Payslip } from '@muster/domain/payslips/schemas';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ErrorState } from '../../components/feedback/ErrorState';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useDevice } from '../../hooks/app/useDevice';
import { useFormat } from '../../hooks/format/useFormat';
import { usePayslipPdf } from '../../hooks/pay/usePayslipPdf';
import { useSavePayslip } from '../../hooks/pay/useSavePayslip';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { spacing } from '../../themes/metrics';

interface PayslipPdfViewerProps {
  payslip: Payslip;
}

export function PayslipPdfViewer({ payslip }: PayslipPdfViewerProps) {
  const { t } = useTranslation('pay');
  const styles = useStyles();
  const month = useFormat().formatMonth(payslip.month);
  const { PdfView, files } = useDevice();
  const { query, progress } = usePayslipPdf(payslip);
  const saveMutation = useSavePayslip();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const file = query.data;

  function downloadAgain() {
    void query.refetch();
    setIsUnreadable(false);
  }

  function renderContent() {
    if (query.isFetching) {
      return (
        <View style={styles.progress}>
          <Text color="muted" align="center">
            {t('pdf.downloading')}
          </Text>
          <ProgressBar label={t('pdf.downloading')} value={progress} max={1} />
        </View>
      );
    }
    if (!file) {
      return <QueryFallback query={query} />;
    }
    return isUnreadable ? (
      <ErrorState message={t('pdf.unreadable')} onRetry={downloadAgain} />
    ) : (
      <PdfView
        uri={files.getUri(file.path)}
        accessibilityLabel={t('payslipFor', { month })}
        onError={() => setIsUnreadable(true)}
        style={styles.pdf}
      />
    );
  }

  return (
    <Screen
      title={month}
      footer={
        file && (
          <Button
            icon={FolderDown}
            label={t('pdf.save')}
            isBusy={saveMutation.isPending}
            onPress={() => saveMutation.mutate(file)}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  pdf: { flex: 1, backgroundColor: colors.card },
}));
