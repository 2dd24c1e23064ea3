import { SPACE_TYPE_LABELS, SPACE_TYPES } from '@stowhood/domain/listing-options';
import Svg, { Path } from 'react-native-svg';

// Ionicons has no garage, shed or closet, so all nine are drawn in its outline style.
const PATHS = {
  garage: 'M2.5 21V9L12 3.5 21.5 9v12zM6.5 21v-9.5h11V21M6.5 14.7h11M6.5 17.8h11',
  driveway: 'M8 3.5h8l5.5 17.5h-19zM12 6.5V8M12 11v2M12 16v2.5',
  parking:
    'M7 3h10a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4zM9.5 17V7H13a3 3 0 0 1 0 6H9.5',
  outdoor_lot:
    'M2.5 20V7l2-3 2 3v13zM10 20V7l2-3 2 3v13zM17.5 20V7l2-3 2 3v13zM6.5 10H10M14 10h3.5M6.5 16H10M14 16h3.5',
  basement: 'M2.5 6H7v5h5v5h5v5H2.5zM17 21h4.5M14 4l6 6M20 5.5V10h-4.5',
  closet:
    'M9.5 6.5a2.5 2.5 0 1 1 3.8 2.1c-.8.5-1.3 1-1.3 2.4l9 6.3c.9.7.4 2.2-.8 2.2H3.8c-1.2 0-1.7-1.5-.8-2.2l9-6.3',
  shed: 'M2 8l20-4.5M4 7.6V21h16V4M8.5 21V10.5h7V21M8.5 10.5l7 10.5M15.5 10.5L8.5 21',
  warehouse: 'M2 21V8c6-5.5 14-5.5 20 0v13zM7 21v-5h10v5M12 16v5M9.5 16v-5h5v5',
  room: 'M3 21h18M6 21V4.5A1.5 1.5 0 0 1 7.5 3h9A1.5 1.5 0 0 1 18 4.5V21M14.5 11.5v2',
};

export function SpaceTypeIcon({ spaceType, color, size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[spaceType]}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The `options` of a ChoiceTiles for the space type. */
export const SPACE_TYPE_OPTIONS = SPACE_TYPES.map((spaceType) => ({
  value: spaceType,
  label: SPACE_TYPE_LABELS[spaceType],
  renderIcon: (iconProps) => <SpaceTypeIcon spaceType={spaceType} {...iconProps} />,
}));
