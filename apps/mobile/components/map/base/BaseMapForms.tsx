// The settings of each kind of base map.
import {
  type BaseMap,
  type BaseMapForm,
  baseMapRoutes,
  GOOGLE_TILES_URL,
  googleMapForm,
  tileServerForm,
} from '@fleet/core/basemap';
import { useState } from 'react';
import {
  Banner,
  Button,
  ProgressBar,
  SubmitButton,
  SwitchField,
  Text,
  TextField,
} from '@/components/ui';
import { messageOf, useApiMutation } from '@/lib/api';
import { pickFile, uploadFile } from '@/lib/files';
import { useZodForm } from '@/lib/form';
import { formatBytes } from '@/lib/format';
import { toast } from '@/lib/toast';

type Props = { saved: BaseMap };

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const announce = () => toast('Base map saved');

function useChoose() {
  const choose = useApiMutation(baseMapRoutes.choose);
  return (body: BaseMapForm) => choose.mutateAsync({ body }).then(announce);
}

export function NoMapForm({ saved }: Props) {
  const choose = useApiMutation(baseMapRoutes.choose);
  return (
    <>
      <Text color="muted">
        Coastlines, borders and a scale. Nothing is fetched from outside this server.
      </Text>
      {saved.kind !== 'none' && (
        <Button
          label="Use no base map"
          busy={choose.isPending}
          onPress={() => choose.mutate({ body: { kind: 'none' } }, { onSuccess: announce })}
        />
      )}
    </>
  );
}

export function GoogleForm({ saved }: Props) {
  const form = useZodForm(
    googleMapForm,
    saved.kind === 'google' ? saved : { kind: 'google', apiKey: '', url: GOOGLE_TILES_URL },
  );
  return (
    <>
      <TextField
        form={form}
        name="apiKey"
        label="API key"
        hint="Enable the Map Tiles API for it, and restrict it to this site: every user's browser sees the key."
        {...verbatim}
      />
      <TextField
        form={form}
        name="url"
        label="API address"
        hint="Change it only to go through a proxy."
        inputMode="url"
        {...verbatim}
      />
      <SubmitButton form={form} onSubmit={useChoose()} submitLabel="Use Google" />
    </>
  );
}

export function TileServerForm({ saved }: Props) {
  const form = useZodForm(
    tileServerForm,
    saved.kind === 'tiles' ? saved : { kind: 'tiles', url: '', credit: '', darken: false },
  );
  return (
    <>
      <TextField
        form={form}
        name="url"
        label="Tile address"
        placeholder="https://tiles.example.com/{z}/{x}/{y}.png"
        inputMode="url"
        {...verbatim}
      />
      <TextField
        form={form}
        name="credit"
        label="Credit"
        hint="The line that the map data's license asks you to show."
      />
      <SwitchField form={form} name="darken" label="Turn light tiles dark" />
      <SubmitButton form={form} onSubmit={useChoose()} submitLabel="Use this tile server" />
    </>
  );
}

export function MapFileForm({ saved }: Props) {
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();
  async function upload() {
    const file = await pickFile();
    if (!file) return;
    setProblem(undefined);
    setProgress(0);
    await uploadFile(baseMapRoutes.upload, {}, file, setProgress).then(announce, (error) =>
      setProblem(messageOf(error)),
    );
    setProgress(undefined);
  }
  return (
    <>
      <Text color="muted">
        A PMTiles file of your region, up to 4 GB, which this server then keeps and serves. It may
        hold pictures, or vector tiles in the Protomaps layout.
      </Text>
      {saved.kind === 'pmtiles' && (
        <Banner
          tone="good"
          text={`In use: ${formatBytes(saved.bytes)}, with detail down to zoom ${saved.maxZoom}.`}
        />
      )}
      {problem && <Banner tone="critical" text={problem} />}
      {progress !== undefined && <ProgressBar label="Upload" fraction={progress} />}
      <Button
        icon="cloud-upload-outline"
        label="Upload a file"
        busy={progress !== undefined}
        onPress={() => void upload()}
      />
    </>
  );
}
