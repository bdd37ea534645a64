// Compliance and device notices. Opening the list marks them as read.
import { noticeRoutes } from '@fleet/core/notices';
import type { Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { Badge, ListRow, PagedList, Screen, Text } from '@/components/ui';
import { severityLooks } from '@/constants';
import { callApi, invalidate } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useNotices } from '@/lib/hooks/notices';

export function NoticesScreen() {
  const format = useFormat();
  const notices = useNotices();
  const readSeq = notices.data?.pages[0]?.readSeq;
  const seq = notices.items?.[0]?.seq ?? 0;

  // What was new on arrival stays marked for as long as the list is open.
  const [newAfter, setNewAfter] = useState(readSeq);
  if (newAfter === undefined && readSeq !== undefined) setNewAfter(readSeq);

  useEffect(() => {
    if (readSeq === undefined || seq <= readSeq) return;
    // After a failure they stay unread, and the next visit marks them.
    callApi(noticeRoutes.markRead, { body: { seq } }).then(
      () => invalidate(['notices']),
      () => {},
    );
  }, [seq, readSeq]);

  return (
    <Screen
      title="Notices"
      layout="fill"
      width="form"
      backTo="/alerts"
      dataFrom={notices.dataUpdatedAt}
    >
      <PagedList
        query={notices}
        keyOf={(notice) => String(notice.seq)}
        renderItem={(notice) => (
          <ListRow
            title={notice.title}
            subtitle={notice.body}
            icon={severityLooks[notice.severity].icon}
            color={severityLooks[notice.severity].color}
            href={notice.link as Href}
            trailing={notice.seq > (newAfter ?? seq) && <Badge label="New" color="info" />}
          >
            <Text variant="caption" color="muted">
              {severityLooks[notice.severity].label} · {format.dateTime(notice.createdAt)}
            </Text>
          </ListRow>
        )}
        empty={{
          icon: 'file-tray-outline',
          title: 'No notices',
          text: 'Compliance reminders and device problems appear here.',
        }}
      />
    </Screen>
  );
}
