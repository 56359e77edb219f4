import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Tap } from '../components/Tap';
import { Type } from '../components/Type';
import { radius, space, themedStyles } from '../theme';
import type { TabRoutes } from '../types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Exhibitors: 'storefront-outline',
  Map: 'map-outline',
  Schedule: 'calendar-clock-outline',
  More: 'dots-horizontal',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const ink = selected ? 'onAction' : 'inkMuted';
        return (
          <Tap
            key={key}
            role="tab"
            label={name}
            aria-selected={selected}
            style={[styles.tab, selected && styles.selected]}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          >
            <Icon name={ICONS[name as keyof TabRoutes]} colour={ink} />
            <Type variant="tab" colour={ink}>
              {name}
            </Type>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.paper,
  },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colours.action },
}));
