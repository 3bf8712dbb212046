import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Lets Escape stand in for Android's Back while a sheet or a dialog is open. */
export function installBackButton(): void {
  let listeners: BackListener[] = [];
  BackHandler.addEventListener = (_name, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
  };
  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key !== 'Escape' || !document.querySelector('[role=dialog]:not([inert] *)')) return;
      listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
    },
    { capture: true },
  );
}
