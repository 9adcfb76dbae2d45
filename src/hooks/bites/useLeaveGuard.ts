import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isPromptVisible: boolean;
  /** Lets every later navigation through. Call it after saving. */
  allowLeaving(): void;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Continues the interrupted navigation, if it was confirmed. Call it once the prompt is hidden. */
  resumeNavigation(): void;
}

/** Interrupts any navigation that would remove a form while `hasChanges`. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const interruptedAction = useRef<NavigationAction>(undefined);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    interruptedAction.current = data.action;
    setIsPromptVisible(true);
  });

  return {
    isPromptVisible,
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    confirmDiscard() {
      isLeavingAllowed.current = true;
      setIsPromptVisible(false);
    },
    cancelDiscard: () => setIsPromptVisible(false),
    resumeNavigation() {
      if (isLeavingAllowed.current && interruptedAction.current) {
        navigation.dispatch(interruptedAction.current);
      }
    },
  };
}
