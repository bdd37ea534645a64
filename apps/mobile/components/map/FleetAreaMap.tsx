// A bare map of the area that the fleet is in.
import { MapButtons } from './MapButtons';
import { MapSurface } from './surface/MapSurface';
import { useOpeningCamera } from './viewParam';

export function FleetAreaMap({ label }: { label: string }) {
  const [camera, setCamera] = useOpeningCamera();
  return (
    <>
      <MapSurface {...{ label, camera }} />
      <MapButtons onMove={setCamera} />
    </>
  );
}
