"""A minimal client of `POST /sync`."""

from collections import defaultdict
from uuid import uuid4

from django.utils import timezone


def generate_id():
    return str(uuid4())


def build_mutation(mutation_type, **payload):
    created_at = timezone.now().isoformat()
    return {"type": mutation_type, "mutationId": generate_id(), "createdAt": created_at, **payload}


def build_item(**fields):
    return {"id": generate_id(), "name": "Troca de óleo", "unitPriceCents": 12000, **fields}


def build_order_creation(order=None, **payload):
    order = {"id": generate_id(), "createdAt": timezone.now().isoformat(), **(order or {})}
    return build_mutation("saveOrder", order=order, **payload)


def build_payment(order_id, amount_cents):
    return build_mutation(
        "recordPayment",
        orderId=order_id,
        paymentId=generate_id(),
        amountCents=amount_cents,
        method="cash",
        paidAt=timezone.now().isoformat(),
    )


class Phone:
    def __init__(self, client):
        self.client = client
        self.cursor = None
        self.records = defaultdict(dict)

    def sync(self, *mutations):
        """Makes one request, stores its page and returns its body."""
        response = self.client.post("/sync", {"cursor": self.cursor, "mutations": mutations})
        assert response.status_code == 200, response.content
        body = response.json()
        if body["epochChange"]:
            self.records.clear()
        for collection, records in body["changes"].items():
            self.records[collection].update({record["id"]: record for record in records})
        for tombstone in body["tombstones"]:
            self.records[tombstone["collection"]].pop(tombstone["id"], None)
        self.cursor = body["cursor"]
        return body

    def pull_all(self):
        while self.sync()["hasMore"]:
            pass

    def push(self, *mutations):
        """Returns, for each result, its error code or else its status."""
        results = self.sync(*mutations)["results"]
        return [
            result["error"]["code"] if result["error"] else result["status"] for result in results
        ]

    def create_order(self, **payload):
        mutation = build_order_creation(**{"items": [build_item()], **payload})
        assert self.push(mutation) == ["applied"]
        return mutation["order"]["id"]

    def list_records(self, collection):
        return list(self.records[collection].values())
