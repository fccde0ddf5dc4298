"""DETR for one unpadded picture: no masks and no batch, so that the graph is lean."""

import math
import re

import timm
import torch
from huggingface_hub import hf_hub_download
from safetensors.torch import load_file
from torch import Tensor, nn

WEIGHTS = "facebook/detr-resnet-50"
WIDTH = 256
HEADS = 8
DEPTH = WIDTH // HEADS


class Attention(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.q_proj, self.k_proj, self.v_proj, self.out_proj = (
            nn.Linear(WIDTH, WIDTH) for _ in range(4)
        )

    def forward(self, queries: Tensor, keys: Tensor, values: Tensor) -> Tensor:
        q = (self.q_proj(queries) * DEPTH**-0.5).reshape(-1, HEADS, DEPTH).transpose(0, 1)
        k = self.k_proj(keys).reshape(-1, HEADS, DEPTH).permute(1, 2, 0)
        v = self.v_proj(values).reshape(-1, HEADS, DEPTH).transpose(0, 1)
        return self.out_proj(((q @ k).softmax(-1) @ v).transpose(0, 1).reshape(1, -1, WIDTH))


class EncoderLayer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.self_attn = Attention()
        self.self_attn_layer_norm = nn.LayerNorm(WIDTH)
        self.fc1 = nn.Linear(WIDTH, 2048)
        self.fc2 = nn.Linear(2048, WIDTH)
        self.final_layer_norm = nn.LayerNorm(WIDTH)

    def attend(self, state: Tensor, places: Tensor) -> Tensor:
        placed = state + places
        return self.self_attn_layer_norm(state + self.self_attn(placed, placed, state))

    def digest(self, state: Tensor) -> Tensor:
        return self.final_layer_norm(state + self.fc2(self.fc1(state).relu()))


class DecoderLayer(EncoderLayer):
    def __init__(self) -> None:
        super().__init__()
        self.encoder_attn = Attention()
        self.encoder_attn_layer_norm = nn.LayerNorm(WIDTH)

    def look(self, state: Tensor, places: Tensor, keys: Tensor, values: Tensor) -> Tensor:
        return self.encoder_attn_layer_norm(state + self.encoder_attn(state + places, keys, values))


def waves(count: Tensor | int) -> Tensor:
    periods = 10000 ** (torch.arange(WIDTH // 4) / (WIDTH // 4))
    angles = ((torch.arange(count) + 1).float() / count * 2 * math.pi)[:, None] / periods
    return torch.stack([angles.sin(), angles.cos()], 2).flatten(1)


def places_of(rows: Tensor | int, columns: Tensor | int) -> Tensor:
    down = waves(rows)[:, None].repeat(1, columns, 1)
    across = waves(columns)[None].repeat(rows, 1, 1)
    return torch.cat([down, across], 2).reshape(1, -1, WIDTH)


class Detr(nn.Module):
    def __init__(self, decoder_layers: int) -> None:
        super().__init__()
        self.backbone = timm.create_model("resnet50", num_classes=0, global_pool="")
        self.input_projection = nn.Conv2d(2048, WIDTH, 1)
        self.encoder = nn.ModuleList(EncoderLayer() for _ in range(6))
        self.decoder = nn.ModuleList(DecoderLayer() for _ in range(decoder_layers))
        self.query_position_embeddings = nn.Embedding(100, WIDTH)
        self.layernorm = nn.LayerNorm(WIDTH)
        self.class_labels_classifier = nn.Linear(WIDTH, 92)
        self.bbox_predictor = nn.ModuleList(nn.Linear(WIDTH, size) for size in (WIDTH, WIDTH, 4))

        nesting = r"model\.|conv_encoder\.|layers\.|decoder\.(?=layernorm)"
        published = load_file(hf_hub_download(WEIGHTS, "model.safetensors"))
        weights = {re.sub(nesting, "", name): value for name, value in published.items()}
        self.load_state_dict({n: weights[n] for n in self.state_dict() if "num_batches" not in n})

    def forward(self, rgb: Tensor) -> tuple[Tensor, Tensor]:
        """From RGB of 0 to 255, each query's class scores and its box's centre and size."""
        mean = torch.tensor([0.485, 0.456, 0.406]).reshape(1, 3, 1, 1) * 255
        spread = torch.tensor([0.229, 0.224, 0.225]).reshape(1, 3, 1, 1) * 255
        cells = self.input_projection(self.backbone((rgb - mean) / spread))
        places = places_of(cells.shape[2], cells.shape[3])
        memory = cells.permute(0, 2, 3, 1).reshape(1, -1, WIDTH)
        for layer in self.encoder:
            memory = layer.digest(layer.attend(memory, places))

        queries = self.query_position_embeddings.weight[None]
        state, keys = torch.zeros(1, 100, WIDTH), memory + places
        for layer in self.decoder:
            state = layer.digest(layer.look(layer.attend(state, queries), queries, keys, memory))
        state = self.layernorm(state)
        first, second, last = self.bbox_predictor
        boxes = last(second(first(state).relu()).relu()).sigmoid()
        return self.class_labels_classifier(state)[0], boxes[0]
