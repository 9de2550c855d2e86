import type { Home } from '@muster/domain/home/endpoints';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/cards/Tile';
import { Columns } from '../../components/layout/Columns';
import { useUnseenChanges } from '../../hooks/schedule/usePlanChanges';

const TILE_ROWS = [
  [
    { route: 'Roster', icon: CalendarRange, pastel: 'blue' },
    { route: 'Tasks', icon: ListChecks, pastel: 'pink' },
    { route: 'Expenses', icon: Receipt, pastel: 'teal' },
  ],
  [
    { route: 'Advances', icon: HandCoins, pastel: 'yellow' },
    { route: 'Holidays', icon: PartyPopper, pastel: 'purple' },
    { route: 'Tickets', icon: LifeBuoy, pastel: 'orange' },
  ],
] as const;

interface ModuleTilesProps {
  unread: Home['unread'] | undefined;
}

export function ModuleTiles({ unread }: ModuleTilesProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  // Loaded ahead, so that Roster can mark the changed days offline.
  useUnseenChanges({ enabled: Boolean(unread?.roster) });
  const countsByRoute: Record<string, number | undefined> = {
    Roster: unread?.roster,
    Tasks: unread?.tasks,
    Tickets: unread?.tickets,
  };

  return TILE_ROWS.map((tiles, rowIndex) => (
    <Columns key={rowIndex}>
      {tiles.map(({ route, ...appearance }) => (
        <Tile
          key={route}
          {...appearance}
          label={t(`tiles.${route}`)}
          count={countsByRoute[route]}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Columns>
  ));
}
