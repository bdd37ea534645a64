// Says why a vehicle's inward cameras are blocked now, and lets an admin clear a leftover block.
import { blockExplanations, cameraBlockRoutes, clearBlockForm } from '@fleet/core/video';
import { useState } from 'react';
import { Button, Card, FormSheet, Row, Text, TextField } from '@/components/ui';
import { blockedLook } from '@/constants/clips';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useCameraBlock } from '@/lib/hooks/clips';
import { useVehicle } from '@/lib/hooks/vehicles';
import { useCan } from '@/lib/session';

function ClearSheet({ vehicleId, onClose }: { vehicleId: string; onClose: () => void }) {
  const form = useZodForm(clearBlockForm, { note: '' });
  const clear = useApiMutation(cameraBlockRoutes.clear);
  return (
    <FormSheet
      title="Clear the camera block"
      submitLabel="Clear block"
      onSubmit={(body) => clear.mutateAsync({ params: { id: vehicleId }, body })}
      {...{ form, onClose }}
    >
      <Text color="muted">
        Clear it only if that driver no longer uses the vehicle. Earlier footage stays blocked. Your
        name and reason go in the view log.
      </Text>
      <TextField form={form} name="note" label="Reason" multiline />
    </FormSheet>
  );
}

/** Draws nothing while the cameras are not blocked. */
export function CameraBlockCard({ vehicleId }: { vehicleId: string }) {
  const reason = useCameraBlock(vehicleId).data?.reason;
  const driverId = useVehicle(vehicleId).data?.driverId;
  const isAdmin = useCan('managePrivacy');
  const [clearing, setClearing] = useState(false);
  if (!reason) return null;
  return (
    <Card title="Inward cameras blocked" icon={blockedLook.icon}>
      <Text color="muted">{blockExplanations[reason]} The road camera is not affected.</Text>
      {isAdmin && (
        <Row>
          {driverId ? (
            <Button kind="secondary" label="Record consent" href={`/drivers/${driverId}/consent`} />
          ) : (
            <Button kind="secondary" label="Clear block" onPress={() => setClearing(true)} />
          )}
        </Row>
      )}
      {clearing && <ClearSheet vehicleId={vehicleId} onClose={() => setClearing(false)} />}
    </Card>
  );
}
