from uuid import uuid4

TIMESTAMP = "2027-01-08T04:00:00.000Z"


def build_carrier(index=0, **overrides):
    return {
        "id": str(uuid4()),
        "label": f"Carrier {index}",
        "code": f"/AB{index:05}",
        "isDefault": index == 0,
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_invoice(index=0, **overrides):
    return {
        "id": str(uuid4()),
        "carrierId": None,
        "number": f"AB{index:08}",
        "periodId": "2026-09",
        "date": "2026-10-28",
        "store": "街角商店",
        "totalTwd": 85,
        "isPrizeEligible": True,
        "ineligibleReason": None,
        "isCloudInvoice": False,
        "claimedAt": None,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_favorite(**overrides):
    return {
        "id": str(uuid4()),
        "kind": "place",
        "refId": "p1",
        "snapshotTitle": "Taipei Grand Mosque",
        "savedAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
        **overrides,
    }


def build_tombstone():
    return {"kind": "carrier", "id": str(uuid4()), "naturalKey": "/OLD0001", "deletedAt": TIMESTAMP}


def build_upload(*, invoice_count=1, base_revision=0, **document_overrides):
    document = {
        "formatVersion": 1,
        "carriers": [build_carrier()],
        "invoices": [build_invoice(index) for index in range(invoice_count)],
        "favorites": [build_favorite()],
        "tombstones": [build_tombstone()],
        **document_overrides,
    }
    return {"baseRevision": base_revision, "uploadId": str(uuid4()), "document": document}
