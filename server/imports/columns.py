"""The header names of each field, in Portuguese and English."""

import re
from collections.abc import Sequence

from django.db import models

from imports.text import build_key


class ImportKind(models.TextChoices):
    CUSTOMERS = "customers"
    CATALOG = "catalog"


class Field(models.TextChoices):
    NAME = "name"
    SURNAME = "surname"
    PHONE = "phone"
    EMAIL = "email"
    TAX_ID = "tax_id"
    ADDRESS = "address"
    NOTES = "notes"
    ASSET = "asset"
    PLATE = "plate"
    SERIAL = "serial"
    TYPE = "type"
    PRICE = "price"
    UNIT = "unit"


# Column indexes by field, in the order of HEADER_NAMES.
Columns = dict[Field, list[int]]

# Written as `normalize_header` returns them, in order of precedence.
HEADER_NAMES: dict[str, dict[Field, str]] = {
    ImportKind.CUSTOMERS: {
        Field.NAME: "nome completo, nome cliente, nome, nome razao social, cliente, razao social, "
        "nome fantasia, proprietario, empresa, clientes, full name, customer name, client name, "
        "name, first name, customer, client, company, company name",
        Field.SURNAME: "sobrenome, last name, surname",
        Field.PHONE: "whatsapp, whats, zap, celular whatsapp, telefone whatsapp, celular, cel, "
        "telefone celular, tel celular, telefone, telefones, telefone cliente, telefone contato, "
        "fone, tel, telefone fixo, telefone comercial, telefone residencial, mobile, "
        "mobile phone, mobile number, cell, cell phone, phone, phone number, telephone, contato",
        Field.EMAIL: "email, e mail, email cliente, e mail cliente, email address, e mail address",
        Field.TAX_ID: "cpf cnpj, cnpj cpf, cpf, cnpj, documento, tax id",
        Field.ADDRESS: "endereco, endereco completo, logradouro, rua, address, street, "
        "street address, numero, complemento, bairro, cidade, municipio, city, uf, estado, state, "
        "cep, zip, zip code, postal code",
        Field.NOTES: "observacoes, observacao, obs, anotacoes, notas, notes, note, comments",
        Field.ASSET: "veiculo, carro, moto, aparelho, equipamento, vehicle, car, device, "
        "equipment, asset, marca modelo, marca, make, brand, modelo, modelo veiculo, model, "
        "ano, year",
        Field.PLATE: "placa, placa veiculo, placa carro, plate, license plate, licence plate",
        Field.SERIAL: "imei, numero serie, no serie, n serie, serie, serial, serial number",
    },
    ImportKind.CATALOG: {
        Field.NAME: "nome, nome item, nome produto, nome servico, nome peca, name, item name, "
        "product name, service name, part name, produto servico, servico produto, servico peca, "
        "peca servico, produto, servico, peca, product, service, part, descricao, descricao item, "
        "descricao produto, descricao servico, description, item, produtos, servicos, pecas",
        Field.TYPE: "tipo, tipo item, type, item type, kind",
        Field.PRICE: "preco venda, valor venda, venda, preco unitario, valor unitario, "
        "preco unit, valor unit, vlr unit, preco, valor, vlr, sale price, sales price, "
        "selling price, unit price, price, rate, amount",
        Field.UNIT: "unidade, unidade medida, unid, und, un, unit, unit measure, uom",
    },
}
STOP_WORDS = {"de", "do", "da", "ou", "of", "or", "r"}
# A unit in parentheses, as in "Preço (R$)", or an ordinal, as in "Telefone 2".
SUFFIX_PATTERN = re.compile(r"\([^()]*\)|\s\d$")

_FIELDS_BY_HEADER = {
    kind: {
        name: (field, precedence)
        for field, names in fields.items()
        for precedence, name in enumerate(names.split(", "))
    }
    for kind, fields in HEADER_NAMES.items()
}


def normalize_header(header: str) -> str:
    words = build_key(SUFFIX_PATTERN.sub("", header)).split()
    return " ".join(word for word in words if word not in STOP_WORDS)


def match_columns(headers: Sequence[str], kind: str) -> Columns:
    matches = [
        (*match, index)
        for index, header in enumerate(headers)
        if header and (match := _FIELDS_BY_HEADER[kind].get(normalize_header(header)))
    ]
    columns: Columns = {}
    for field, _precedence, index in sorted(matches):
        columns.setdefault(field, []).append(index)
    return columns
