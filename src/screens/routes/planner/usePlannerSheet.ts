import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useAndroidBack } from '../../../hooks/useAndroidBack';

/** About the height of the collapsed sheet with a plan, for the map's fit before the first layout. */
const INITIAL_HEIGHT = 210;

interface PlannerSheetState {
  isExpanded: boolean;
  height: number;
  setExpanded: (isExpanded: boolean) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** `fitMap` runs once the sheet has its new height, after the user expands or collapses it. */
export function usePlannerSheet(canExpand: boolean, fitMap: () => void): PlannerSheetState {
  const [isOpen, setIsOpen] = useState(false);
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const isFitPending = useRef(false);
  const isExpanded = isOpen && canExpand;
  // Otherwise the plan after a cleared one would open the sheet over the map.
  if (isOpen && !canExpand) setIsOpen(false);

  const fitMapIfPending = useEffectEvent(() => {
    if (isFitPending.current) fitMap();
    isFitPending.current = false;
  });
  useEffect(() => fitMapIfPending(), [height]);

  function setExpanded(shouldExpand: boolean): void {
    isFitPending.current = shouldExpand !== isExpanded;
    setIsOpen(shouldExpand);
  }
  useAndroidBack(useIsFocused() && isExpanded, () => setExpanded(false));

  return {
    isExpanded,
    height,
    setExpanded,
    handleLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
  };
}
