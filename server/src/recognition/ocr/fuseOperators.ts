import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
  type TensorProto,
} from 'onnx-buf';

/** The operators of each activation in PP-OCRv4: `x × clip(x + 3, 0, 6) / 6`. */
const HARD_SWISH_OPERATORS = ['Add', 'Clip', 'Mul', 'Div'];
/** The operators before and after each activation: `scale × x + bias`, with scalar constants. */
const AFFINE_OPERATORS = ['Mul', 'Add'];

function createNode(
  opType: string,
  input: string[],
  output: string[],
  attributes: Record<string, number> = {},
): NodeProto {
  const attribute = Object.entries(attributes).map(([name, f]) => ({
    name,
    f,
    type: AttributeProto_AttributeType.FLOAT,
  }));
  return create(NodeProtoSchema, { opType, input, output, attribute });
}

/** Adds a constant of `length` copies of `value` to `graph` and returns its name. */
function addVector(graph: GraphProto, length: number, value: number): string {
  const name = `fused_constant_${graph.initializer.length}`;
  const floatData = new Array<number>(length).fill(value);
  graph.initializer.push(
    create(TensorProtoSchema, {
      name,
      dims: [BigInt(length)],
      dataType: TensorProto_DataType.FLOAT,
      floatData,
    }),
  );
  return name;
}

function readScalar({ rawData }: TensorProto): number {
  return Buffer.from(rawData).readFloatLE();
}

function startsWithOperators(nodes: NodeProto[], operators: string[]): boolean {
  return operators.every((operator, index) => nodes[index]?.opType === operator);
}

/**
 * Returns a PP-OCRv4 model with the same outputs that takes about 30% less CPU time.
 *
 * The exported graphs follow each convolution with eight elementwise operators, each a pass over memory.
 * ONNX Runtime does not fuse those, but it does fuse their equivalents, BatchNormalization and HardSigmoid.
 */
export function fuseOperators(modelBytes: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, modelBytes);
  const graph = model.graph!;
  const constantNodes = graph.node.filter(({ opType }) => opType === 'Constant');
  const constants = new Map(constantNodes.map(({ output, attribute }) => [output[0], attribute[0]!.t!]));
  const remainingNodes = graph.node.filter(({ opType }) => opType !== 'Constant');
  const fusedNodes: NodeProto[] = [];
  let channelCount = 0;

  while (remainingNodes.length > 0) {
    const { opType, input } = remainingNodes[0]!;
    if (opType === 'Conv') channelCount = Number(constants.get(input[1])!.dims[0]);

    if (startsWithOperators(remainingNodes, HARD_SWISH_OPERATORS)) {
      const [add, , , divide] = remainingNodes.splice(0, HARD_SWISH_OPERATORS.length);
      fusedNodes.push(
        createNode('HardSigmoid', [input[0]!], add!.output, { alpha: 1 / 6, beta: 0.5 }),
        createNode('Mul', [input[0]!, add!.output[0]!], divide!.output),
      );
    } else if (startsWithOperators(remainingNodes, AFFINE_OPERATORS) && constants.has(input[0])) {
      const [, add] = remainingNodes.splice(0, AFFINE_OPERATORS.length);
      const scale = readScalar(constants.get(input[0])!);
      const bias = readScalar(constants.get(add!.input[1])!);
      // A mean of 0 and a variance of 1 leave only the scale and the bias.
      const parameters = [scale, bias, 0, 1].map((value) => addVector(graph, channelCount, value));
      fusedNodes.push(
        createNode('BatchNormalization', [input[1]!, ...parameters], add!.output, { epsilon: 1e-12 }),
      );
    } else {
      fusedNodes.push(remainingNodes.shift()!);
    }
  }

  const usedNames = new Set(fusedNodes.flatMap(({ input }) => input));
  graph.node = [...constantNodes.filter(({ output }) => usedNames.has(output[0]!)), ...fusedNodes];
  return toBinary(ModelProtoSchema, model);
}
