// Runs in the page. It routes each track through an AudioWorklet that times the sounds by counting
// samples, so the measurement depends neither on the main thread nor on a sound device.
const PROCESSOR_SOURCE = `
  registerProcessor('onset-detector', class extends AudioWorkletProcessor {
    sampleIndex = 0;
    lastLoudIndex = -sampleRate;
    process([[samples = new Float32Array(128)]]) {
      for (const sample of samples) {
        this.sampleIndex += 1;
        if (Math.abs(sample) < 0.02) continue;
        if (this.sampleIndex - this.lastLoudIndex > 0.05 * sampleRate) this.port.postMessage(this.sampleIndex / sampleRate);
        this.lastLoudIndex = this.sampleIndex;
      }
      return true;
    }
  });`;

const audioContext = new AudioContext({ latencyHint: 'playback' });
const input = audioContext.createGain();
const processorUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));

window.onsetSecs = [];
window.captureReady = audioContext.audioWorklet.addModule(processorUrl).then(() => {
  const detector = new AudioWorkletNode(audioContext, 'onset-detector');
  detector.port.onmessage = ({ data }) => window.onsetSecs.push(data);
  input.connect(detector).connect(audioContext.destination);
});

window.onTrackCreated = (element) => {
  audioContext.createMediaElementSource(element).connect(input);
  void audioContext.resume();
};
