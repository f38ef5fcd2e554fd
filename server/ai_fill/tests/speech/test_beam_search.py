import numpy as np

from ai_fill.pipeline.speech.beam_search import search_beams
from ai_fill.pipeline.speech.phrase_bias import PhraseBias
from ai_fill.pipeline.speech.phrase_set import build_phrase_set
from ai_fill.pipeline.speech.tokenizer import Tokenizer

END = "</s>"


def decode_texts(transitions, phrases):
    """Searches a model in which `transitions[token]` has the probabilities of the next tokens."""
    words = {word for following in transitions.values() for word in following}
    vocabulary = ["<unk>", "<s>", END, *sorted(words - {END})]
    tokenizer = Tokenizer(word.encode() for word in vocabulary)

    def compute_logits(token_ids, parent_rows):
        rows = [transitions.get(vocabulary[token_id], {END: 1}) for token_id in token_ids]
        return np.log([[row.get(word, 1e-30) for word in vocabulary] for row in rows])

    bias = PhraseBias([build_phrase_set(phrases)], tokenizer)
    beams = search_beams(compute_logits, bias=bias, max_token_count=20)
    return [tokenizer.decode_tokens(beam.token_ids) for beam in beams]


OIL_CHAIN = {"<s>": {" Oil": 1}, " Oil": {" chain": 0.95, " change": 0.05}}


def test_without_phrases_hypotheses_are_ranked_by_probability():
    assert decode_texts(OIL_CHAIN, []) == ["Oil chain", "Oil change"]


def test_complete_phrase_outranks_a_likelier_text():
    assert decode_texts(OIL_CHAIN, ["oil change"])[0] == "Oil change"


def test_phrase_does_not_override_a_certain_model():
    transitions = OIL_CHAIN | {" Oil": {" chain": 1, " change": 1e-5}}

    assert decode_texts(transitions, ["oil change"])[0] == "Oil chain"


def test_abandoned_phrase_loses_its_bonus():
    assert decode_texts(OIL_CHAIN, ["oil change deluxe"])[0] == "Oil chain"


def test_phrase_must_end_at_a_word_boundary():
    transitions = {"<s>": {" filter": 0.3, " altar": 0.7}, " filter": {"ing": 1}}

    assert decode_texts(transitions, ["filter"])[0] == "altar"


def test_phrase_matches_across_case_punctuation_and_tokens():
    transitions = {
        "<s>": {" Tu": 0.1, " tuna": 0.9},
        " Tu": {"ne": 1},
        "ne": {"-": 1},
        "-": {"up": 1},
    }

    assert decode_texts(transitions, ["tune up"])[0] == "Tune-up"


def test_phrase_is_not_appended_after_the_speech_ends():
    transitions = {"<s>": {" Tire": 1}, " Tire": {END: 0.9, " alignment": 0.1}}

    assert decode_texts(transitions, ["tire", "alignment"])[0] == "Tire"


def test_number_in_a_catalog_name_does_not_attract_other_numbers():
    transitions = {"<s>": {" 15": 0.6, " 50": 0.4}, " 15": {" amp": 1}, " 50": {" amp": 1}}

    assert decode_texts(transitions, ["50 amp"])[0] == "15 amp"


def test_number_word_in_a_catalog_name_does_not_attract_other_numbers():
    transitions = {"<s>": {" sixty": 0.6, " sixteen": 0.4}}

    assert decode_texts(transitions, ["Sixteen inch rim"])[0] == "sixty"


def test_hypotheses_that_differ_only_in_case_are_merged():
    assert decode_texts({"<s>": {" Oil": 0.6, " oil": 0.4}}, []) == ["Oil"]


def test_unlikely_early_end_does_not_drop_uncertain_speech():
    prices = {f" {price}": 1 / 9 for price in range(1, 10)}
    transitions = {"<s>": {" Oil": 1}, " Oil": {END: 0.15, " is": 0.85}, " is": prices}

    assert decode_texts(transitions, [])[0].startswith("Oil is")


def test_transcript_cannot_end_before_its_first_word():
    assert decode_texts({"<s>": {END: 1, " Oil": 1e-6}}, []) == ["Oil"]
