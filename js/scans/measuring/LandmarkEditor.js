import last from 'lodash/last';
import pick from 'lodash/pick';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Text} from '../../components';
import {countVertices} from '../geometry/mesh';
import {MeasurementOverlay} from '../viewer/MeasurementOverlay';
import {MeshViewport} from '../viewer/MeshViewport';
import {Panel} from '../viewer/Panel';
import {ScanScreenFrame} from '../viewer/ScanScreenFrame';
import {Guidance, GUIDANCE_HEIGHT, MeasurementTools} from './EditorControls';
import {MeasurementPicker} from './MeasurementPicker';
import {useLandmarkEditor} from './useLandmarkEditor';

/** Skips the positions that a landmark passes through while it is dragged. */
const SAVE_DELAY_MS = 200;

export function LandmarkEditor({
  title,
  model,
  draft,
  definitions: initialDefinitions,
  isAccepting,
  onPlacementsChange,
  onAccept,
  onRetake,
}) {
  const {t} = useTranslation('scans');
  const editor = useLandmarkEditor({
    model,
    bodySegment: draft.bodySegment,
    definitions: initialDefinitions,
    initialPlacements: pick(
      draft.placements,
      initialDefinitions.map(({key}) => key),
    ),
  });
  const {definitions, placements, measurements, activeKey, focusedKey} = editor;
  const focused = measurements.find(({key}) => key === focusedKey);
  const findDefinition = (key) => definitions.find((definition) => definition.key === key);

  const savePlacements = useEffectEvent(() => onPlacementsChange(placements));
  useEffect(() => {
    const timer = setTimeout(() => savePlacements(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [placements]);

  return (
    <ScanScreenFrame
      title={title}
      subtitle={t('pointCount', {count: countVertices(model.mesh)})}
      actions={
        <IconButton icon="undo-variant" label={t('measure.undo')} isDisabled={!editor.canUndo} onPress={editor.undo} />
      }>
      <MeshViewport
        model={model}
        topPadding={GUIDANCE_HEIGHT}
        focusPoint={last(focused?.points)}
        isUpUnknown={draft.source === 'import'}
        onTap={editor.placeLandmark}
        renderOverlay={(projection) => (
          <MeasurementOverlay
            model={model}
            projection={projection}
            measurements={measurements}
            focusedKey={focusedKey}
            dragging={{
              onStart: editor.startDrag,
              onMove: (key, pointIndex, position) => editor.dragLandmark(key, pointIndex, position, projection),
            }}
          />
        )}
        renderControls={(projection) => (
          <>
            {definitions.length > 0 && <Guidance definition={findDefinition(activeKey)} problem={focused?.problem} />}
            {focused && (
              <MeasurementTools
                label={findDefinition(focusedKey).label}
                isTiltable={focused.kind === 'circumference'}
                onTilt={(direction) => editor.tiltFocused(direction, projection)}
                onRemove={editor.removeFocused}
              />
            )}
          </>
        )}
      />
      <Panel
        buttons={
          <>
            <Button variant="secondary" label={t(`measure.retake.${draft.source}`)} onPress={onRetake} />
            <Button label={t('measure.accept')} isLoading={isAccepting} onPress={() => onAccept(measurements)} />
          </>
        }>
        {definitions.length > 0 ? (
          <MeasurementPicker
            definitions={definitions}
            measurements={measurements}
            activeKey={activeKey}
            focusedKey={focusedKey}
            onSelect={editor.selectMeasurement}
          />
        ) : (
          <Text color="secondaryText">{t('measure.noDefinitions')}</Text>
        )}
      </Panel>
    </ScanScreenFrame>
  );
}
