"""Translates the few TensorFlow Lite operators that MediaPipe's face networks use."""

from typing import Any

import numpy as np
import tflite

from faces.graph import Graph

TYPES = {tflite.TensorType.FLOAT16: "<f2", tflite.TensorType.INT32: "<i4"}


def add_network(g: Graph, flatbuffer: bytes, planes: str) -> list[str]:
    """Feeds `planes` to the network, and gives its outputs. Maps are kept channels first."""
    model = tflite.Model.GetRootAs(flatbuffer, 0)
    net = model.Subgraphs(0)
    values = {net.Inputs(0): planes}
    weights: dict[int, np.ndarray] = {}

    def stored(index: int) -> np.ndarray:
        tensor = net.Tensors(index)
        data = model.Buffers(tensor.Buffer()).DataAsNumpy()
        return data.view(TYPES[tensor.Type()]).reshape(tensor.ShapeAsNumpy())

    def window(op: Any, options: Any, kernel: tuple[int, ...]) -> dict[str, list[int]]:
        strides = np.array([options.StrideH(), options.StrideW()])
        before, after = (net.Tensors(i).ShapeAsNumpy()[1:3] for i in (op.Inputs(0), op.Outputs(0)))
        pad = np.maximum((after - 1) * strides + kernel - before, 0)
        pads = np.concatenate([pad // 2, pad - pad // 2])
        return {"kernel_shape": list(kernel), "strides": strides.tolist(), "pads": pads.tolist()}

    def convolve(op: Any, kind: Any, order: tuple[int, ...], depthwise: bool) -> str:
        source, kernel, bias = op.InputsAsNumpy()
        filters = weights[kernel].transpose(order)
        # The weights stay half-precision in the file; the runtime widens them once, on loading.
        return g(
            "Conv",
            values[source],
            g.to_float(filters),
            g.to_float(weights[bias]),
            group=len(filters) if depthwise else 1,
            **window(op, options_of(op, kind), filters.shape[2:]),
        )

    def translate(name: str, op: Any) -> str:
        first, *rest = op.InputsAsNumpy()
        x = values[first]
        match name:
            case "CONV_2D":
                return convolve(op, tflite.Conv2DOptions, (0, 3, 1, 2), depthwise=False)
            case "DEPTHWISE_CONV_2D":
                return convolve(op, tflite.DepthwiseConv2DOptions, (3, 0, 1, 2), depthwise=True)
            case "MAX_POOL_2D":
                pool = options_of(op, tflite.Pool2DOptions)
                kernel = (pool.FilterHeight(), pool.FilterWidth())
                return g("MaxPool", x, **window(op, pool, kernel))
            case "ADD":
                options_of(op, tflite.AddOptions)
                return g("Add", x, values[rest[0]])
            case "RELU":
                return g("Relu", x)
            case "PRELU":
                return g("PRelu", x, g.to_float(weights[rest[0]].reshape(-1, 1, 1)))
            case "PAD":
                return g("Pad", x, stored(rest[0])[[0, 3, 1, 2]].T.flatten().tolist())
            case "RESIZE_BILINEAR":
                scales = stored(rest[0]) / net.Tensors(first).ShapeAsNumpy()[1:3]
                return g("Resize", x, "", [1.0, 1.0, *scales], mode="linear")
            case "RESHAPE":
                width = int(net.Tensors(op.Outputs(0)).ShapeAsNumpy()[-1])
                return g("Reshape", g("Transpose", x, perm=[0, 2, 3, 1]), [-1, width])
        raise ValueError(f"No translation for the operator {name}")

    for op in map(net.Operators, range(net.OperatorsLength())):
        name = tflite.opcode2name(model.OperatorCodes(op.OpcodeIndex()).BuiltinCode())
        if name == "DEQUANTIZE":
            weights[op.Outputs(0)] = stored(op.Inputs(0))
        else:
            values[op.Outputs(0)] = translate(name, op)
    return [values[index] for index in net.OutputsAsNumpy()]


def options_of(op: Any, kind: Any) -> Any:
    options = kind()
    options.Init(op.BuiltinOptions().Bytes, op.BuiltinOptions().Pos)
    if options.FusedActivationFunction():
        raise ValueError("No translation for fused activations")
    return options
