import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const canvasStyle = { width: '100%', height: '100%', objectFit: 'cover' };

/** Draws a pressure gauge on a pipe, with the needle at a random reading. */
function drawScene(canvas) {
  const context = canvas.getContext('2d');
  const fillRectangle = (color, ...rectangle) => {
    context.fillStyle = color;
    context.fillRect(...rectangle);
  };
  const fillCircle = (color, radius) => {
    context.fillStyle = color;
    context.beginPath();
    context.arc(800, 440, radius, 0, 2 * Math.PI);
    context.fill();
  };
  fillRectangle('#d8d4c7', 0, 0, 1600, 1200);
  fillRectangle('#40806b', 0, 760, 1600, 170);
  fillRectangle('#2c5c4c', 330, 710, 100, 270);
  fillRectangle('#2c5c4c', 1170, 710, 100, 270);
  fillRectangle('#6b7680', 740, 640, 120, 120);
  fillCircle('#55616b', 240);
  fillCircle('#ffffff', 200);
  context.save();
  context.translate(800, 440);
  context.rotate((Math.random() - 1.25) * Math.PI * 0.7);
  fillRectangle('#c13859', -20, -9, 180, 18);
  context.restore();
  fillCircle('#55616b', 22);
}

function Viewfinder({ ref, onReady, style }) {
  const canvasRef = useRef(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    drawScene(canvasRef.current);
    reportReady();
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const canvas = canvasRef.current;
      const uri = canvas.toDataURL('image/jpeg');
      drawScene(canvas);
      return uri;
    },
  }));

  return (
    <View style={style}>
      <canvas ref={canvasRef} width={1600} height={1200} style={canvasStyle} />
    </View>
  );
}

/** Setting `preview.cameraPermission` to `denied` in localStorage denies the permission. */
export const camera = {
  requestPermission: async () => localStorage.getItem('preview.cameraPermission') !== 'denied',
  Viewfinder,
};

export const systemSettings = {
  open: async () => localStorage.removeItem('preview.cameraPermission'),
};
