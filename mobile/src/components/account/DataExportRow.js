import { useShareDataExport } from '../../api/account';
import { showToast } from '../overlay/Toast';
import { ListRow } from '../ui/ListRow';

export function DataExportRow() {
  const shareDataExport = useShareDataExport();

  function downloadData() {
    shareDataExport.mutate(undefined, {
      onError: (error) => showToast(error.message, { tone: 'bad' }),
    });
  }

  return (
    <ListRow
      icon="download-outline"
      title="Download my data"
      subtitle={shareDataExport.isPending ? 'Preparing your file…' : 'All your records in one file'}
      isDisabled={shareDataExport.isPending}
      onPress={downloadData}
    />
  );
}
