// Queries for clips, an incident's evidence, the camera block and the view log.
import type { RouteInput } from '@fleet/core/common';
import { evidenceRoutes } from '@fleet/core/evidence';
import {
  cameraBlockRoutes,
  CLIP_LINK_LIFETIME,
  clipRoutes,
  viewLogRoutes,
  type ClipFilter,
  type LinkedClip,
} from '@fleet/core/video';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi, queryKeyOf, statusOf, useApiQuery, usePagedQuery } from '../api';
import { serverNow } from '../clock';

export const useClipLibrary = (filter: ClipFilter) =>
  usePagedQuery(clipRoutes.list, { query: { ...filter, limit: 60 } });

export const useClipReplay = (id: string) =>
  useApiQuery(clipRoutes.replay, { params: { id } }, { poll: 'alerts' });

export const useEvidence = (id: string) =>
  useApiQuery(evidenceRoutes.read, { params: { id } }, { poll: 'alerts' });

export const useCameraBlock = (id?: string | null, query: { from?: string; to?: string } = {}) =>
  useApiQuery(
    cameraBlockRoutes.read,
    { params: { id: id ?? '' }, query },
    { enabled: Boolean(id) },
  );

export const useViewLog = (query: RouteInput<typeof viewLogRoutes.list>['query']) =>
  usePagedQuery(viewLogRoutes.list, { query });

const usedLinks = new WeakSet<LinkedClip>();

/** The link that came with a clip saves a request, once: each play gets its own log entry. */
function takeLink(clip: LinkedClip): LinkedClip | undefined {
  const leftMs = Date.parse(clip.expiresAt ?? '') - serverNow();
  if (usedLinks.has(clip) || !(leftMs > CLIP_LINK_LIFETIME / 2)) return undefined;
  usedLinks.add(clip);
  return clip;
}

/** The address is kept alive rather than replaced, so the player never has to reload. */
export function useClipLink(clip: LinkedClip) {
  const input = { params: { id: clip.id } };
  const link = useQuery({
    // An address plays one file, and a longer one can replace a short clip's.
    queryKey: [...queryKeyOf(clipRoutes.read, input), clip.file?.sha256],
    queryFn: ({ signal }) => callApi(clipRoutes.read, input, { signal }),
    initialData: () => takeLink(clip),
    staleTime: Infinity,
    gcTime: 0,
  });
  const { refetch } = link;
  const linkId = link.data?.linkId;
  useEffect(() => {
    if (!linkId) return;
    const renew = () =>
      callApi(clipRoutes.renewLink, { params: { id: linkId } }).catch((error: unknown) => {
        if (statusOf(error) === 404) void refetch();
      });
    const timer = setInterval(renew, CLIP_LINK_LIFETIME / 4);
    return () => clearInterval(timer);
  }, [linkId, refetch]);
  return link;
}
