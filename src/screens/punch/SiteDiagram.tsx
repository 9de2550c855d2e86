import {
  getDistanceMeters,
  type Coordinates,
  type SiteArea,
} from '@muster/domain/sites/distance';
import type { SiteMatch } from '@muster/domain/sites/punch-sites';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/text/Icon';
import type { LocationCheck } from '../../hooks/punch/useLocationCheck';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint } from '../../themes/colors';
import { sizes } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { clampNumber } from '../../utils/clamp';
import { LOCATION_CHECK_STATES } from './check-states';

// In units of the view box, whose origin is the site's centre.
const SITE_RADIUS = 24;
const GUIDE_RADII = [35, 46];
const MIN_MARKER_OFFSET = 12;
const MAX_MARKER_OFFSET = 42;

interface SiteDiagramProps {
  check: LocationCheck;
  siteMatch: SiteMatch | null;
}

/** North is up. The offset is to scale, within what the view box can show. */
function getMarkerCenter(position: Coordinates, site: SiteArea) {
  const lngScale = Math.cos((site.lat * Math.PI) / 180);
  const bearing = Math.atan2(
    (position.lng - site.lng) * lngScale,
    position.lat - site.lat,
  );
  const offset = clampNumber(
    (SITE_RADIUS * getDistanceMeters(position, site)) / site.radius_m,
    MIN_MARKER_OFFSET,
    MAX_MARKER_OFFSET,
  );
  return { cx: offset * Math.sin(bearing), cy: -offset * Math.cos(bearing) };
}

/** Decorative: `LocationRow` states the distance in words. */
export function SiteDiagram({
  check: { status, fix },
  siteMatch,
}: SiteDiagramProps) {
  const { colors } = useTheme();
  const site = siteMatch?.site;
  if (LOCATION_CHECK_STATES[status] === 'failed') {
    return <Icon icon={MapPinOff} color="muted" size={scaleSize(56)} />;
  }

  const marker = site && fix && getMarkerCenter(fix, site);
  const isInside = status === 'accepted' && siteMatch?.isInside;
  const markerColor = isInside ? colors.good : colors.waiting;
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100" fill="none">
          {GUIDE_RADII.map(radius => (
            <Circle
              key={radius}
              r={radius}
              stroke={colors.divider}
              strokeWidth={0.25}
            />
          ))}
          <Circle
            r={SITE_RADIUS}
            fill={toTint(colors.accent)}
            stroke={colors.accent}
            strokeWidth={0.5}
          />
          {marker && (
            <>
              <Circle {...marker} r={5.5} fill={toTint(markerColor)} />
              <Circle {...marker} r={2.4} fill={markerColor} />
            </>
          )}
        </Svg>
      </View>
      <Icon icon={site ? Building : MapPin} size={sizes.iconLarge} />
    </>
  );
}
