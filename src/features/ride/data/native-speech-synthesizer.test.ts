import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';

import { nativeSpeechSynthesizer as synthesizer } from './native-speech-synthesizer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const speak = jest.mocked(Speech.speak);

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(setIsAudioActiveAsync).mockResolvedValue();
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue([{ identifier: 'cantonese-1', language: 'zh-HK' }]);
  speak.mockImplementation((_, options) => options.onDone());
});

afterEach(() => jest.restoreAllMocks());

const speakPrompt = () => synthesizer.speak('準備落車', 'cantonese');

it('reports a missing voice and speaks with no other', async () => {
  expect(await synthesizer.speak('请准备下车', 'mandarin')).toEqual(
    err('voiceMissing')
  );
  expect(speak).not.toHaveBeenCalled();
});

it('finds a missing voice without speaking', async () => {
  expect(await synthesizer.checkVoice('english')).toEqual(err('voiceMissing'));
});

it('fails when the voices cannot be listed', async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockRejectedValue(new Error());

  expect(await speakPrompt()).toEqual(err('speechFailed'));
});

it('fails when the engine reports an error', async () => {
  speak.mockImplementation((_, options) => options.onError(new Error()));

  expect(await speakPrompt()).toEqual(err('speechFailed'));
});

it('fails after 30 s when the engine never answers', async () => {
  speak.mockImplementation(() => undefined);

  const result = speakPrompt();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual(err('speechFailed'));
});

it('does not count stopped speech as a failure', async () => {
  speak.mockImplementation((_, options) => options.onStopped());

  expect(await speakPrompt()).toEqual(ok());
});

it('resolves when stopping fails', async () => {
  jest.mocked(Speech.stop).mockRejectedValue(new Error());

  await expect(synthesizer.stopSpeaking()).resolves.toBeUndefined();
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('selects the voice by its identifier', async () => {
    await speakPrompt();

    expect(speak.mock.lastCall[1]).toMatchObject({ voice: 'cantonese-1' });
  });

  it('leaves the audio mode alone', async () => {
    await speakPrompt();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('selects the voice by its language tag', async () => {
    await speakPrompt();

    expect(speak.mock.lastCall[1]).toMatchObject({ language: 'zh-HK' });
  });

  it('plays in silent mode and in the background, over lowered audio', async () => {
    await speakPrompt();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('keeps the audio session until the last queued prompt ends', async () => {
    speak.mockImplementation(() => undefined);
    const results = [speakPrompt(), speakPrompt()];
    await jest.advanceTimersByTimeAsync(0);

    speak.mock.calls[0][1].onDone();
    await results[0];
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);

    speak.mock.calls[1][1].onDone();
    await results[1];
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  it('speaks when the audio session cannot be activated', async () => {
    jest
      .mocked(setIsAudioActiveAsync)
      .mockRejectedValue(new Error('In a call'));

    expect(await speakPrompt()).toEqual(ok());
  });
});
