import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChoiceSheet, type ChoiceOptions } from '../components/ui/ChoiceSheet';
import { ConfirmSheet, type ConfirmOptions } from '../components/ui/ConfirmSheet';
import { DateSheet, type DateOptions } from '../components/ui/DateSheet';
import type { IconName } from '../components/ui/Icon';
import { useOverlayState } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import type { LocalDate } from '../domain/types';
import { useAppNavigation } from '../navigation/routes';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect(): unknown;
}

/** Each function opens a sheet and resolves when it closes; dismissing it gives null or false. */
interface Dialogs {
  openDialog<Result>(
    renderContent: (onResult: (result: Result) => void) => ReactNode,
  ): Promise<Result | null>;
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
  pickChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  pickDate(options: DateOptions): Promise<LocalDate | null>;
  openMenu(title: string, actions: readonly MenuAction[]): Promise<void>;
}

export function useDialogs(): Dialogs {
  const navigation = useAppNavigation();
  const { dialogRequests } = useOverlayState();
  const { generateId } = useServices();

  function openDialog<Result>(
    renderContent: (onResult: (result: Result) => void) => ReactNode,
  ): Promise<Result | null> {
    return new Promise((resolve) => {
      const requestId = generateId();
      let selection: { result: Result } | null = null;
      dialogRequests.set(requestId, {
        content: renderContent((result) => {
          // A second tap before the sheet unmounts must not also close the screen below it.
          if (selection) return;
          selection = { result };
          navigation.dispatch(StackActions.pop());
        }),
        onClose() {
          dialogRequests.delete(requestId);
          resolve(selection && selection.result);
        },
      });
      navigation.push('Dialog', { requestId });
    });
  }

  function pickChoice<Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
    return openDialog((onResult) => <ChoiceSheet {...options} onResult={onResult} />);
  }

  return {
    openDialog,
    pickChoice,
    pickDate: (options) => openDialog((onResult) => <DateSheet {...options} onResult={onResult} />),
    async requestConfirmation(options) {
      const isConfirmed = await openDialog<boolean>((onResult) => (
        <ConfirmSheet {...options} onResult={onResult} />
      ));
      return isConfirmed ?? false;
    },
    async openMenu(title, actions) {
      const choices = actions.map((action) => ({ ...action, value: action }));
      const selectedAction = await pickChoice({ title, choices });
      await selectedAction?.onSelect();
    },
  };
}
