import base64

import numpy as np
import onnx

WHISPER_WORDS = [" Troca", " de", " óleo", " Oil", " change"]
END, START, PORTUGUESE, ENGLISH, TRANSLATE, TRANSCRIBE, NO_SPEECH, NO_TIMESTAMPS = range(5, 13)
VOCABULARY_SIZE = 13

ENCODER_GRAPH = """
<ir_version: 8, opset_import: ["": 17]>
encoder (float[1, 80, T] mel) => (float[1, 1, 80, T] n_layer_cross_k,
                                  float[1, 1, 80, T] n_layer_cross_v) <int64[1] axes = {0}> {
    n_layer_cross_k = Unsqueeze(mel, axes)
    n_layer_cross_v = Unsqueeze(mel, axes)
}"""

# The logits are the sum of the input tokens' rows in `transitions`, whatever the audio.
DECODER_GRAPH = """
<ir_version: 8, opset_import: ["": 17]>
decoder (int64[1, N] tokens,
         float[1, 1, 448, 4] in_n_layer_self_k_cache, float[1, 1, 448, 4] in_n_layer_self_v_cache,
         float[1, 1, 80, T] n_layer_cross_k, float[1, 1, 80, T] n_layer_cross_v, int64[1] offset)
     => (float[1, N, V] logits,
         float[1, 1, 448, 4] out_n_layer_self_k_cache, float[1, 1, 448, 4] out_n_layer_self_v_cache)
     <int64 axis = {1}> {
    rows = Gather(transitions, tokens)
    logits = CumSum(rows, axis)
    out_n_layer_self_k_cache = Identity(in_n_layer_self_k_cache)
    out_n_layer_self_v_cache = Identity(in_n_layer_self_v_cache)
}"""

METADATA = {
    "model_type": "whisper-small",
    "n_mels": 80,
    "n_text_layer": 1,
    "n_text_ctx": 448,
    "n_text_state": 4,
    "n_vocab": VOCABULARY_SIZE,
    "sot": START,
    "eot": END,
    "blank_id": 0,
    "translate": TRANSLATE,
    "transcribe": TRANSCRIBE,
    "is_multilingual": 1,
    "no_timestamps": NO_TIMESTAMPS,
    "no_speech": NO_SPEECH,
    "sot_sequence": f"{START},{ENGLISH},{TRANSCRIBE}",
    "all_language_tokens": f"{PORTUGUESE},{ENGLISH}",
    "all_language_codes": "pt,en",
}


def write_whisper_model(directory):
    """Writes a tiny model with Whisper's interface. It says "Troca de óleo" or "Oil change"."""
    encoder = onnx.parser.parse_model(ENCODER_GRAPH)
    onnx.helper.set_model_props(encoder, {key: str(value) for key, value in METADATA.items()})
    onnx.save(encoder, directory / "small-encoder.int8.onnx")

    transitions = np.zeros((VOCABULARY_SIZE, VOCABULARY_SIZE), np.float32)
    for token_ids in ([PORTUGUESE, 0, 1, 2, END], [ENGLISH, 3, 4, END]):
        transitions[token_ids[:-1], token_ids[1:]] = 1
    decoder = onnx.parser.parse_model(DECODER_GRAPH)
    decoder.graph.initializer.append(onnx.numpy_helper.from_array(transitions, "transitions"))
    onnx.save(decoder, directory / "small-decoder.int8.onnx")

    encoded_words = [base64.b64encode(word.encode()).decode() for word in WHISPER_WORDS]
    lines = [f"{word} {token_id}\n" for token_id, word in enumerate(encoded_words)]
    (directory / "small-tokens.txt").write_text("".join(lines))
