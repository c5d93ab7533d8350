import type { FakeDependencies } from '../fakes/mobile/fake-dependencies';
import { setFontScale } from './font-scale';
import { getElement } from './get-element';

const SWITCH_NAMES = ['airplaneMode', 'denyLocation', 'disableLocationServices', 'denyCamera'] as const;
type SwitchName = (typeof SWITCH_NAMES)[number];

const CLOCK_INTERVAL_MS = 10_000;

declare global {
  interface Window {
    /**
     * For browser tests, since the switches are hidden at phone width. To turn a switch on before the app
     * loads, set `sessionStorage[name] = 'true'`.
     */
    fleetbookPreview: {
      dependencies: FakeDependencies;
      setSwitch: (name: SwitchName, isOn: boolean) => void;
      setFontScale: (scale: number) => void;
    };
  }
}

/** Connects the fakes to the switches and the status bar of public/index.html, and to the browser's state. */
export function connectPhoneControls(dependencies: FakeDependencies): void {
  const { appLifecycle, localization, location, network, photos } = dependencies;

  function updateNetwork(): void {
    network.setOnline(navigator.onLine && !isSwitchOn('airplaneMode'));
  }

  const switchEffects: Record<SwitchName, (isOn: boolean) => void> = {
    airplaneMode: updateNetwork,
    denyLocation(isOn) {
      location.access.foreground = location.access.background = isOn ? 'denied' : 'granted';
    },
    disableLocationServices(isOn) {
      location.access.areServicesEnabled = !isOn;
    },
    denyCamera(isOn) {
      photos.resultStatus = isOn ? 'permissionDenied' : 'stored';
    },
  };

  function setSwitch(name: SwitchName, isOn: boolean): void {
    sessionStorage.setItem(name, String(isOn));
    getElement(name, HTMLInputElement).checked = isOn;
    // On a phone these settings are changed outside the app.
    appLifecycle.setForeground(false);
    switchEffects[name](isOn);
    appLifecycle.setForeground(true);
  }

  for (const name of SWITCH_NAMES) {
    const input = getElement(name, HTMLInputElement);
    input.addEventListener('change', () => setSwitch(name, input.checked));
    if (sessionStorage.getItem(name) !== null) setSwitch(name, isSwitchOn(name));
  }

  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
  // A granted permission survives a reload, as it survives a restart on a phone.
  window.addEventListener('pagehide', () => {
    if (location.access.foreground === 'granted') sessionStorage.setItem('denyLocation', 'false');
  });
  document.addEventListener('visibilitychange', () => appLifecycle.setForeground(!document.hidden));

  updateStatusBarTime(localization.timeZone);
  setInterval(() => updateStatusBarTime(localization.timeZone), CLOCK_INTERVAL_MS);
  window.fleetbookPreview = { dependencies, setSwitch, setFontScale };
}

function isSwitchOn(name: SwitchName): boolean {
  return sessionStorage.getItem(name) === 'true';
}

function updateStatusBarTime(timeZone: string): void {
  const time = new Date().toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit', timeZone });
  getElement('status-bar-time', HTMLElement).textContent = time;
}
