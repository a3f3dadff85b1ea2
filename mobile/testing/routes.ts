import { screen } from '@testing-library/react-native';

/** Learns from React Navigation's own props which routes exist, and which have been opened. */
export class RouteLog {
  private readonly declared = new Set<string>();
  private readonly opened = new Set<string>();

  /** Call it while each screen is open. */
  note() {
    const screens = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation);
    for (const { props } of screens) {
      if (props.navigation.isFocused()) this.opened.add(props.route.name);
      for (const name of props.navigation.getState().routeNames) this.declared.add(name);
    }
  }

  get neverOpened() {
    return [...this.declared].filter(name => !this.opened.has(name));
  }
}
