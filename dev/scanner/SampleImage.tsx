import type { ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { toQR } from 'toqr';

import { encodeCode39 } from '@/domain/code39';
import { formatReceiptPeriod, getPeriodId } from '@/domain/period';
import { colors } from '@/theme';

import {
  buildCode39Payload,
  buildLeftQrPayload,
  RIGHT_QR_PAYLOAD,
  type ReceiptFields,
  type SampleCode,
} from './sampleCodes';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Draws the dark modules of a code, which are listed row by row, scaled to fill `box`. */
function renderModules(modules: number[], columnCount: number, box: Box): ReactElement {
  const rowCount = modules.length / columnCount;
  const squares = modules.map((isDark, index) =>
    isDark ? `M${index % columnCount} ${Math.floor(index / columnCount)}h1v1h-1z` : '',
  );
  const scale = `scale(${box.width / columnCount} ${box.height / rowCount})`;
  return <Path d={squares.join('')} transform={`translate(${box.x} ${box.y}) ${scale}`} />;
}

function renderCode39(payload: string, box: Box): ReactElement {
  const modules = [...encodeCode39(payload)].map(Number);
  return renderModules(modules, modules.length, box);
}

function renderQrCode(payload: string, x: number): ReactElement {
  const modules = [...toQR(payload)];
  return renderModules(modules, Math.sqrt(modules.length), { x, y: 148, width: 68, height: 68 });
}

function renderLine(text: string, y: number, fontSize: number): ReactElement {
  return (
    <Text
      x={110}
      y={y}
      fontSize={fontSize}
      fontFamily="sans-serif"
      fontWeight="bold"
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

function renderReceipt(receipt: ReceiptFields): ReactElement {
  const { number, date, totalTwd, buyerTaxId } = receipt;
  return (
    <>
      <Path d={`M20 10h180v222${'l-5 5-5-5'.repeat(18)}z`} fill={colors.paperRaised} />
      {renderLine('電子發票證明聯', 40, 19)}
      {renderLine(formatReceiptPeriod(getPeriodId(date)), 64, 21)}
      {renderLine(`${number.slice(0, 2)}-${number.slice(2)}`, 87, 21)}
      {renderLine(`${date} 總計 ${totalTwd}${buyerTaxId ? ` 買方 ${buyerTaxId}` : ''}`, 106, 9)}
      {renderCode39(buildCode39Payload(receipt), { x: 32, y: 116, width: 156, height: 22 })}
      {renderQrCode(buildLeftQrPayload(receipt), 32)}
      {renderQrCode(RIGHT_QR_PAYLOAD, 120)}
    </>
  );
}

function renderCarrier(code: string): ReactElement {
  return (
    <>
      <Rect x={10} y={72} width={200} height={104} rx={10} fill={colors.paperRaised} />
      {renderCode39(code, { x: 26, y: 88, width: 168, height: 52 })}
      {renderLine(code, 162, 16)}
    </>
  );
}

/** The paper that `sample` is printed on, as a camera would see it. */
export function SampleImage({ sample }: { sample: SampleCode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 220 248">
      <G transform="rotate(-3 110 124)" fill={colors.onPaper}>
        {sample.receipt ? renderReceipt(sample.receipt) : renderCarrier(sample.payload)}
      </G>
    </Svg>
  );
}
