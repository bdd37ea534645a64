// The steps of an import: read the file's columns, preview, then import with progress.
import { SECOND } from '@fleet/core/common';
import {
  encodeColumns,
  importRoutes,
  type ColumnMap,
  type DateOrder,
  type ImportKind,
} from '@fleet/core/imports';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { callApi } from '../api';
import { uploadFile, type PickedFile } from '../files';

/** An answer about a file holds until the user changes something. */
const once = { staleTime: Infinity, gcTime: 0, refetchOnWindowFocus: false } as const;

export interface ImportChoices {
  kind: ImportKind;
  file: PickedFile;
  columns: ColumnMap;
  dateOrder: DateOrder | undefined;
}

export const useFileLayout = (kind: ImportKind, file: PickedFile | undefined) =>
  useQuery({
    queryKey: [importRoutes.layout.path, kind, file?.uri],
    queryFn: file ? () => uploadFile(importRoutes.layout, { query: { kind } }, file) : skipToken,
    ...once,
  });

export function useImport({ kind, file, columns, dateOrder }: ImportChoices) {
  const query = { columns: encodeColumns(columns), dateOrder };
  const [runId] = useState(randomUUID);
  const run = useMutation({
    mutationFn: () => uploadFile(importRoutes[kind], { query: { ...query, runId } }, file),
  });
  const preview = useQuery({
    queryKey: [importRoutes[kind].path, file.uri, query],
    queryFn: () => uploadFile(importRoutes[kind], { query: { ...query, dryRun: true } }, file),
    enabled: !run.isPending && !run.isSuccess,
    ...once,
  });
  const { data: progress } = useQuery({
    queryKey: [importRoutes.progress.path, runId],
    queryFn: ({ signal }) => callApi(importRoutes.progress, { query: { runId } }, { signal }),
    enabled: run.isPending,
    refetchInterval: SECOND / 3,
  });
  return { preview, run, progress };
}
