import type { Clipboard, Device, Haptics, Links, Sharing } from '../../src/services/types';

export type DeviceType = 'phone' | 'tablet';

export interface FakeDevice extends Device {
  type: DeviceType;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    type: 'phone',
    isTablet: () => device.type === 'tablet',
    getModel: () => 'Fake phone',
    getAppVersion: () => '0.1.0',
  };
  return device;
}

export interface FakeLinks extends Links {
  openedUrls: string[];
  refusesUrls: boolean;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    refusesUrls: false,
    async openUrl(url) {
      if (links.refusesUrls) {
        throw new Error(`The fake system refused url=${url}`);
      }
      links.openedUrls.push(url);
    },
  };
  return links;
}

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: (text) => copiedTexts.push(text) };
}

type SharedItem = { text: string } | { uri: string; fileName: string };

export function createFakeSharing(): Sharing & { sharedItems: SharedItem[] } {
  const sharedItems: SharedItem[] = [];
  return {
    sharedItems,
    async shareText(text) {
      sharedItems.push({ text });
    },
    async shareAudio(uri, fileName) {
      sharedItems.push({ uri, fileName });
    },
  };
}

export function createFakeHaptics(): Haptics & { triggeredKinds: string[] } {
  const triggeredKinds: string[] = [];
  return { triggeredKinds, trigger: (kind) => triggeredKinds.push(kind) };
}
