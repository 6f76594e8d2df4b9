export function createTone(frequency: number | ((time: number) => number), seconds: number) {
  let phase = 0;
  return Float32Array.from({ length: seconds * 44_100 }, (_, index) => {
    phase +=
      (2 * Math.PI * (typeof frequency === 'number' ? frequency : frequency(index / 44_100))) /
      44_100;
    return 0.3 * Math.sin(phase);
  });
}
