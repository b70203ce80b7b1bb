import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useScanExport} from './useScanExport';

/** Binary STL is what labs' software reads, so it is the primary action. */
export function ExportButtons({scan, mesh, orderNumber}) {
  const {t} = useTranslation('scans');
  const scanExport = useScanExport({scan, mesh, orderNumber});
  const formats = mesh ? [scan.format, 'stl'] : [scan.format];
  return formats.map((format, index) => (
    <Button
      key={format}
      variant={index === formats.length - 1 ? 'primary' : 'secondary'}
      icon="export-variant"
      label={t('viewer.export', {format: format.toUpperCase()})}
      isLoading={scanExport.isPending && scanExport.variables === format}
      onPress={() => scanExport.mutate(format)}
    />
  ));
}
