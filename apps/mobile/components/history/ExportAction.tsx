// Saves a day's route as GPX, or its positions as CSV.
import { historyRoutes } from '@fleet/core/tracking';
import { useState } from 'react';
import { ListRow, RowGroup, Sheet, TitleAction } from '@/components/ui';
import { saveFile } from '@/lib/files';
import { formatDay } from '@/lib/format';
import { toastError } from '@/lib/toast';

export function ExportAction({
  vehicleId,
  plate,
  day,
}: {
  vehicleId: string;
  plate: string;
  day: string;
}) {
  const [isOpen, setOpen] = useState(false);
  const save = (type: 'gpx' | 'csv') => () => {
    const name = `${plate.replace(/[^\p{L}\d]+/gu, '-')}-${day}.${type}`;
    saveFile(historyRoutes[type], { params: { id: vehicleId }, query: { day } }, name)
      .catch(toastError)
      .finally(() => setOpen(false));
  };
  return (
    <>
      <TitleAction
        kind="secondary"
        icon="download-outline"
        label="Export"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={`Export ${formatDay(day)}`} onClose={() => setOpen(false)}>
          <RowGroup>
            <ListRow
              icon="map-outline"
              title="GPX"
              subtitle="The route, for mapping programs"
              onPress={save('gpx')}
            />
            <ListRow
              icon="grid-outline"
              title="CSV"
              subtitle="Every position, for a spreadsheet"
              onPress={save('csv')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
