import MessageSquare from 'lucide-react-native/icons/message-square';
import Timer from 'lucide-react-native/icons/timer';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { MessageComposer } from '../../components/fields/MessageComposer';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { ListScreen } from '../../components/layout/ListScreen';
import { useTask } from '../../hooks/tasks/useTask';
import type { ScreenProps } from '../../types/navigation';
import { TaskActivityItem, type TaskActivity } from './TaskActivityItem';
import { TaskOverview } from './TaskOverview';

const TABS = ['comments', 'timeLogs'] as const;

const TAB_ICONS = { comments: MessageSquare, timeLogs: Timer };

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation('tasks');
  const { task, overview, ...queriesByTab } = useTask(id);
  const [tab, setTab] = useState<(typeof TABS)[number]>('comments');
  const [overviewHeight, setOverviewHeight] = useState(0);
  const listRef = useRef<FlatList<TaskActivity>>(null);

  function showNewestComment() {
    setTab('comments');
    listRef.current?.scrollToOffset({ offset: overviewHeight });
  }

  return (
    <ListScreen<TaskActivity>
      // A notification can open another task here; its state must not carry over.
      key={id}
      title={t('detailTitle')}
      listRef={listRef}
      header={
        overview && (
          <>
            <View
              onLayout={event =>
                setOverviewHeight(event.nativeEvent.layout.height)
              }
            >
              <TaskOverview task={overview} />
            </View>
            <SegmentedControl
              label={t('activity')}
              options={TABS.map(value => ({
                value,
                label: t(`${value}.title`),
              }))}
              value={tab}
              onChange={setTab}
            />
          </>
        )
      }
      query={queriesByTab[tab]}
      getItemKey={item => item.id}
      renderItem={item => <TaskActivityItem item={item} />}
      empty={{ icon: TAB_ICONS[tab], title: t(`${tab}.empty`) }}
      footer={
        task && (
          <MessageComposer
            thread="task"
            id={id}
            label={t('comments.add')}
            onSent={showNewestComment}
          />
        )
      }
    />
  );
}
