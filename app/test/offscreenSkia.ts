// Skia's Jest mock makes `drawAsPicture` do nothing. Importing this module gives it Skia's real renderer.

const skia = jest.requireMock('@shopify/react-native-skia');
const { SkiaSGRoot } = jest.requireActual(
  '@shopify/react-native-skia/lib/module/sksg/Reconciler',
);

// CanvasKit loads outside Jest's sandbox and rejects its arrays. `structuredClone` creates arrays outside it too.
const { Shader } = globalThis.CanvasKit;
for (const name of ['MakeLinearGradient', 'MakeRadialGradient']) {
  const makeGradient = Shader[name];
  Shader[name] = (start, extent, colors, ...otherArguments) =>
    makeGradient(start, extent, structuredClone(colors), ...otherArguments);
}

skia.drawAsPicture = async (element, bounds) => {
  const recorder = skia.Skia.PictureRecorder();
  const root = new SkiaSGRoot(skia.Skia);
  // Skia has its own React reconciler, whose renders happen outside `act`.
  const wasActEnvironment = globalThis.IS_REACT_ACT_ENVIRONMENT;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const rendering = root.render(element);
  globalThis.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
  await rendering;
  root.drawOnCanvas(recorder.beginRecording(bounds));
  return recorder.finishRecordingAsPicture();
};
