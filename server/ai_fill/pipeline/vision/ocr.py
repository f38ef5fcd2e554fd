"""Runs the PP-OCRv6 detection and recognition models that the rapidocr package bundles.

The models run directly on ONNX Runtime because RapidOCR returns only the best text, while plates
and amounts are decoded from the probabilities of every character.
"""

import math
import unicodedata
from importlib.resources import files

import cv2
import numpy as np
import onnxruntime
from numpy.typing import NDArray

from ai_fill.pipeline.timing import measure_stage
from ai_fill.pipeline.vision.ctc import ALPHABET, INDEX_BY_CHARACTER, Probabilities
from ai_fill.pipeline.vision.decoding import Pixels
from ai_fill.pipeline.vision.geometry import TextBox, crop_box, resize_image

DETECTION_MODEL = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL = "PP-OCRv6_rec_small.onnx"

DETECTION_STRIDE = 32
# Bounds the detector's memory, which is proportional to the pixel count of its input.
MAX_TILE_PIXEL_COUNT = 320_000
TILE_OVERLAP = 32
MIN_PIXEL_PROBABILITY = 0.3
MIN_BOX_PROBABILITY = 0.5
MIN_KERNEL_SIDE = 3
# The detector marks a shrunken kernel of each line, which grows by area * ratio / perimeter.
UNCLIP_RATIO = 1.6

CROP_HEIGHT = 48
MIN_CROP_WIDTH = 16
MAX_CROP_WIDTH = 1920

PUNCTUATION_VARIANTS = str.maketrans("‘’“”–—−·•×。、", "''\"\"-----x.,")


class TextReader:
    """Holds both models. It has no mutable state, so any thread may call it."""

    def __init__(self, thread_count: int) -> None:
        cv2.setNumThreads(thread_count)
        self._detector = _load_model(DETECTION_MODEL, thread_count)
        self._recognizer = _load_model(RECOGNITION_MODEL, thread_count)
        characters = self._recognizer.get_modelmeta().custom_metadata_map["character"].splitlines()
        self._class_indices, self._group_starts = _group_classes(["\0", *characters, " "])

    @measure_stage("detect")
    def detect_boxes(self, image: Pixels, scale: float) -> list[TextBox]:
        """Find the text lines of `image` resized by `scale`, in the coordinates of `image`."""
        height, width = (max(1, round(side * scale)) for side in image.shape[:2])
        tensor = _convert_to_tensor(resize_image(image, (width, height)))
        return _extract_boxes(self._compute_heatmap(tensor), scale)

    @measure_stage("recognize")
    def recognize_box(self, image: Pixels, box: TextBox, stretch: float = 1.0) -> Probabilities:
        """Return CTC probabilities over `ALPHABET` for `box`, widened by the factor `stretch`."""
        width = round(CROP_HEIGHT * stretch * box.aspect_ratio)
        crop = crop_box(image, box, (min(max(width, MIN_CROP_WIDTH), MAX_CROP_WIDTH), CROP_HEIGHT))
        (output,) = self._recognizer.run(None, {"x": _convert_to_tensor(crop)})
        return np.add.reduceat(output[0][:, self._class_indices], self._group_starts, axis=1)

    def _compute_heatmap(self, tensor: NDArray[np.float32]) -> NDArray[np.float32]:
        """Return the text probability of each pixel, in overlapping halves for a large `tensor`."""
        height, width = tensor.shape[-2:]
        if height * width > MAX_TILE_PIXEL_COUNT:
            axis = -2 if height > width else -1
            indices = np.arange(tensor.shape[axis])
            middle = len(indices) // 2
            first = self._compute_heatmap(tensor.take(indices[: middle + TILE_OVERLAP], axis))
            second = self._compute_heatmap(tensor.take(indices[middle - TILE_OVERLAP :], axis))
            halves = np.split(first, [middle], axis)[0], np.split(second, [TILE_OVERLAP], axis)[1]
            return np.concatenate(halves, axis)
        padding = [(0, 0), (0, 0), (0, -height % DETECTION_STRIDE), (0, -width % DETECTION_STRIDE)]
        (output,) = self._detector.run(None, {"x": np.pad(tensor, padding, mode="edge")})
        return np.asarray(output[0, 0, :height, :width], np.float32)


def _load_model(file_name: str, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    # An arena would keep the memory of the largest photo for the life of the process.
    options.enable_cpu_mem_arena = False
    options.enable_mem_pattern = False
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    path = files("rapidocr") / "models" / file_name
    return onnxruntime.InferenceSession(str(path), options, providers=["CPUExecutionProvider"])


def _group_classes(model_characters: list[str]) -> tuple[NDArray[np.intp], NDArray[np.intp]]:
    """Return the model's classes sorted by their equivalent in `ALPHABET`, and each group's start.

    The classes of other scripts are left out, so that no stroke is read as an ideogram.
    """
    pairs = sorted(
        (INDEX_BY_CHARACTER[equivalent], class_index)
        for class_index, character in enumerate(model_characters)
        if (equivalent := _normalize_character(character)) in INDEX_BY_CHARACTER
    )
    alphabet_indices, class_indices = np.array(pairs).T
    return class_indices, np.searchsorted(alphabet_indices, range(len(ALPHABET)))


def _normalize_character(character: str) -> str:
    if character in INDEX_BY_CHARACTER:
        return character
    decomposed = unicodedata.normalize("NFKD", character.translate(PUNCTUATION_VARIANTS))
    if decomposed[0] in "aoAO" and decomposed[1:] in ("\u0304", "\u0306", "\u0308"):
        # A macron, breve or diaeresis on these vowels is a misread tilde.
        return unicodedata.normalize("NFC", decomposed[0] + "\N{COMBINING TILDE}")
    return "".join(part for part in decomposed if not unicodedata.combining(part))


def _convert_to_tensor(image: Pixels) -> NDArray[np.float32]:
    """Return a batch of one BGR image, with its range of values stretched to [-1, 1]."""
    tensor = np.ascontiguousarray(image.transpose(2, 0, 1)[np.newaxis, ::-1], dtype=np.float32)
    darkest, lightest = int(image.min()), int(image.max())
    tensor -= (darkest + lightest) / 2
    tensor /= max(lightest - darkest, 1) / 2
    return tensor


def _extract_boxes(heatmap: NDArray[np.float32], scale: float) -> list[TextBox]:
    mask = (heatmap > MIN_PIXEL_PROBABILITY).astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    boxes = []
    for contour in contours:
        (x, y), (width, height), degrees = cv2.minAreaRect(contour)
        left, top, column_count, row_count = cv2.boundingRect(contour)
        region = heatmap[top : top + row_count, left : left + column_count]
        probability = region[region > MIN_PIXEL_PROBABILITY].mean()
        width, height = width + 1, height + 1
        if min(width, height) < MIN_KERNEL_SIDE or probability < MIN_BOX_PROBABILITY:
            continue
        growth = UNCLIP_RATIO * width * height / (width + height)
        box = TextBox(
            x=(x + 0.5) / scale,
            y=(y + 0.5) / scale,
            width=(width + growth) / scale,
            height=(height + growth) / scale,
            angle=math.radians(degrees),
        )
        boxes.append(box.align(0.0))
    return boxes
