import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../navigation/routes';

interface StepNavigation {
  stepIndex: number;
  showNextStep(): void;
  /** Leaves the screen from any step. */
  closeScreen(): void;
}

/** Steps inside one screen. The back button, Android's back and iOS's swipe go back one step. */
export function useStepNavigation(): StepNavigation {
  const navigation = useAppNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const isClosing = useRef(false);

  usePreventRemove(stepIndex > 0, ({ data }) => {
    if (isClosing.current) navigation.dispatch(data.action);
    else setStepIndex(stepIndex - 1);
  });

  return {
    stepIndex,
    showNextStep: () => setStepIndex(stepIndex + 1),
    closeScreen() {
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
