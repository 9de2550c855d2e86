import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import { FlatList, RefreshControl, Text } from 'react-native';
import { DetailScreen } from '../../src/components/layout/DetailScreen';
import { IsInsideTabsContext } from '../../src/components/layout/IsInsideTabsContext';
import { ListScreen } from '../../src/components/layout/ListScreen';
import { ApiError } from '../../src/services/http/api-error';
import { renderTemplate } from './support/render-template';

const networkError = new ApiError({ code: 'network_unreachable', message: '' });
const serverError = new ApiError({ code: 'internal_error', message: '' });

async function pressRetry() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Try again' }),
  );
}

describe('DetailScreen', () => {
  function Detail(props: {
    fetchText(): Promise<string>;
    cachedText?: string;
  }) {
    const query = useQuery({
      queryKey: ['detail'],
      queryFn: props.fetchText,
      initialData: props.cachedText,
      initialDataUpdatedAt: Date.parse('2027-01-07T13:52:00Z'),
      refetchOnMount: 'always',
    });
    return (
      <DetailScreen title="Payslip" query={query}>
        {text => <Text>{text}</Text>}
      </DetailScreen>
    );
  }

  test('shows a skeleton until the data arrives', async () => {
    renderTemplate(<Detail fetchText={async () => 'Fresh'} />);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await screen.findByText('Fresh');
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('loads again on a retry after a failure', async () => {
    const fetchText = jest
      .fn()
      .mockRejectedValueOnce(serverError)
      .mockResolvedValue('Fresh');
    renderTemplate(<Detail fetchText={fetchText} />);

    await pressRetry();

    expect(await screen.findByText('Fresh')).toBeOnTheScreen();
  });

  test('shows the offline state for a pending query without data', () => {
    renderTemplate(<Detail fetchText={() => new Promise(() => undefined)} />, {
      isOnline: false,
    });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test.each([
    ['Offline, last updated today 13:52', networkError],
    ['Couldn’t refresh, last updated today 13:52', serverError],
  ])('keeps cached data below the banner "%s"', async (expectedText, error) => {
    renderTemplate(
      <Detail cachedText="Cached" fetchText={() => Promise.reject(error)} />,
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  test('refetches on pull to refresh', async () => {
    const fetchText = jest
      .fn()
      .mockResolvedValueOnce('Stale')
      .mockResolvedValue('Fresh');
    renderTemplate(<Detail fetchText={fetchText} />);
    await screen.findByText('Stale');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Fresh')).toBeOnTheScreen();
  });

  test('has no back header inside the tabs', async () => {
    renderTemplate(
      <IsInsideTabsContext value>
        <Detail fetchText={async () => 'Fresh'} />
      </IsInsideTabsContext>,
    );
    await screen.findByText('Fresh');

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});

describe('ListScreen', () => {
  function TwoPageList({ fetchPage }: { fetchPage(): Promise<string[]> }) {
    const query = useInfiniteQuery({
      queryKey: ['list'],
      queryFn: fetchPage,
      initialPageParam: 0,
      getNextPageParam: (_page, pages) => (pages.length === 1 ? 1 : null),
      select: ({ pages }) => pages.flat(),
    });
    return (
      <ListScreen
        query={query}
        getItemKey={item => item}
        renderItem={item => <Text>{item}</Text>}
        empty={{ icon: Inbox, title: 'No tickets yet' }}
      />
    );
  }

  async function scrollPastFirstPage() {
    await screen.findByText('First');
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  }

  test('shows the empty state only after an empty response', async () => {
    renderTemplate(<TwoPageList fetchPage={async () => []} />);

    expect(screen.queryByText('No tickets yet')).toBeNull();
    expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
  });

  test('shows the translated error when the first page fails', async () => {
    renderTemplate(
      <TwoPageList fetchPage={() => Promise.reject(networkError)} />,
    );

    expect(
      await screen.findByText(/couldn’t reach the server/),
    ).toBeOnTheScreen();
  });

  test('appends the next page at the end of the list', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce(['First'])
      .mockResolvedValueOnce(['Second']);
    renderTemplate(<TwoPageList fetchPage={fetchPage} />);

    await scrollPastFirstPage();

    expect(await screen.findByText('Second')).toBeOnTheScreen();
    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  test('offers a retry when the next page fails', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce(['First'])
      .mockRejectedValueOnce(serverError)
      .mockResolvedValueOnce(['Second']);
    renderTemplate(<TwoPageList fetchPage={fetchPage} />);
    await scrollPastFirstPage();

    await pressRetry();

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });
});
