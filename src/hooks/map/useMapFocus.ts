import { StackActions, useNavigation } from '@react-navigation/native';

import { type Camera, lookAt, ZOOM } from '@/domain/map/camera';
import type { Place } from '@/domain/map/centre';
import { mapFocusStore, mapModeStore } from '@/stores/centresView';

const ACTIONS = {
  showList: (list: boolean): void => void mapModeStore.setState({ list }),
  look: (camera: Camera): void => mapFocusStore.setState({ camera }),
  /** Notes where a closing map was dragged to, unless it has been sent elsewhere since. */
  leaveAt: ({ from, to }: Record<'from' | 'to', Camera>): void =>
    mapFocusStore.setState(({ camera }) => ({ camera: camera === from ? to : camera })),
  pick: (pickedIds: string[]): void => mapFocusStore.setState({ pickedIds }),
};

export type MapFocus = typeof ACTIONS & { list: boolean; camera: Camera; pickedIds: string[] };

/** What the Map tab shows and where it looks. */
export function useMapFocus(): MapFocus {
  return { ...mapModeStore(), ...mapFocusStore(), ...ACTIONS };
}

/** Goes from any screen to the map, close on a place and with its sheet open. */
export function useShowOnMap(): (place: Pick<Place, 'id' | 'lat' | 'lng'>) => void {
  const navigation = useNavigation();
  return (place) => {
    mapFocusStore.setState({ camera: lookAt(place, ZOOM.street), pickedIds: [place.id] });
    ACTIONS.showList(false);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
  };
}
