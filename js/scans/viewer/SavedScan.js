import startCase from 'lodash/startCase';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row, Text} from '../../components';
import {ExportButtons} from '../exporting/ExportButtons';
import {measurePlacements, toPlacements} from '../measuring/placements';
import {formatDimensions} from '../scanLabels';
import {MeasurementList} from './MeasurementList';
import {MeasurementOverlay} from './MeasurementOverlay';
import {MeshViewport} from './MeshViewport';
import {Panel} from './Panel';

/** A saved scan with its landmarks. The values are measured again from the landmarks. `labels` are `{key, label}`. */
export function SavedScan({scan, model, labels, orderNumber}) {
  const {t} = useTranslation('scans');
  const [selectedKey, setSelectedKey] = useState(null);
  const placements = useMemo(() => toPlacements(scan.landmarks), [scan.landmarks]);
  const measurements = measurePlacements(model.mesh, placements);
  const rows = measurements.map(({key, kind, valueMm, problem}) => ({
    key,
    kind,
    valueMm,
    problem,
    label: labels.find((entry) => entry.key === key)?.label ?? startCase(key),
  }));
  return (
    <>
      <MeshViewport
        model={model}
        focusPoint={placements[selectedKey]?.points[0]}
        isUpUnknown={scan.source === 'import'}
        renderOverlay={(projection) => (
          <MeasurementOverlay
            model={model}
            projection={projection}
            measurements={measurements}
            focusedKey={selectedKey}
            isDimmingOthers={selectedKey !== null}
          />
        )}
      />
      <Panel buttons={<ExportButtons scan={scan} mesh={model.mesh} orderNumber={orderNumber} />}>
        <Row style={styles.summary}>
          <Text color="secondaryText">{t(`sources.${scan.source}`)}</Text>
          <Text weight="semiBold">{formatDimensions(model.size)}</Text>
        </Row>
        {rows.length > 0 && (
          <MeasurementList
            rows={rows}
            selectedKey={selectedKey}
            onSelect={(key) => setSelectedKey(key === selectedKey ? null : key)}
          />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({summary: {flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 4}});
