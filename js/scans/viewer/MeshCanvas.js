import {Suspense, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../theme/tokens';
import {useServices} from '../../utilities/ServicesContext';

const CAMERA = {position: [0, 0, 1], near: -10000, far: 10000};
const SURFACE_COLOR = '#D3E8E7';
const SKY_COLOR = '#FFFFFF';
const GROUND_COLOR = '#2A6F72';
/** three's DoubleSide. Importing it would load three with this module. */
const DOUBLE_SIDE = 2;

/** Draws the mesh. It takes no touches: picking uses the same projection in JavaScript. */
export function MeshCanvas({model, projection}) {
  const {Canvas} = useServices();
  const geometry = useMemo(
    () => (
      <bufferGeometry key={model.size.join()}>
        <bufferAttribute attach="attributes-position" args={[model.mesh.positions, 3]} />
        <bufferAttribute attach="attributes-normal" args={[model.normals, 3]} />
        <bufferAttribute attach="index" args={[model.mesh.indices, 1]} />
      </bufferGeometry>
    ),
    [model],
  );
  return (
    <View style={styles.container}>
      <Suspense>
        <Canvas orthographic flat frameloop="demand" camera={CAMERA}>
          <hemisphereLight args={[SKY_COLOR, GROUND_COLOR, 0.8]} />
          <directionalLight position={[-0.8, 0.5, 1]} intensity={2.5} />
          <directionalLight color={darkColors.primary} position={[1, 0.1, -0.2]} intensity={1} />
          <mesh matrix={projection.matrix} matrixAutoUpdate={false} frustumCulled={false}>
            {geometry}
            <meshPhongMaterial color={SURFACE_COLOR} shininess={18} side={DOUBLE_SIDE} />
          </mesh>
        </Canvas>
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({container: {...StyleSheet.absoluteFill, pointerEvents: 'none'}});
