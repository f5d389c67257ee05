from datetime import timedelta
from io import BytesIO

from werkzeug.datastructures import FileStorage

from dev.record_photos import SampleDocument, draw_document_photo
from dev.seeding import patient_seed
from ringwell.clock import get_now
from ringwell.models.medical_record import RecordType
from ringwell.models.profile import Profile
from ringwell.services import images, records

LAB_COLUMNS = ("Test", "Result", "Reference")
BLOOD_TEST = SampleDocument(
    "Springfield Clinical Laboratory",
    "Metabolic panel",
    LAB_COLUMNS,
    [
        ("HbA1c", "6.9 %", "4.0 - 5.6"),
        ("Fasting glucose", "128 mg/dL", "70 - 99"),
        ("Creatinine", "0.9 mg/dL", "0.6 - 1.1"),
        ("Potassium", "4.3 mmol/L", "3.5 - 5.1"),
        ("Sodium", "139 mmol/L", "136 - 145"),
    ],
    "Previous HbA1c: 7.3 %. Repeat in three months.",
)
LIPID_TEST = SampleDocument(
    "Springfield Clinical Laboratory",
    "Lipid panel",
    LAB_COLUMNS,
    [
        ("Total cholesterol", "182 mg/dL", "under 200"),
        ("LDL cholesterol", "96 mg/dL", "under 100"),
        ("HDL cholesterol", "58 mg/dL", "over 50"),
        ("Triglycerides", "140 mg/dL", "under 150"),
    ],
    "Sample taken after a 12-hour fast.",
)
HEART_SCAN = SampleDocument(
    "Maple Heart Center",
    "Echocardiogram report",
    ("Measure", "Result", "Reference"),
    [("Ejection fraction", "60 %", "54 - 74"), ("Valves", "No stenosis", "-")],
    "No change since the previous study.",
)
HOSPITAL_LETTER = SampleDocument(
    "Springfield General Hospital",
    "Discharge letter",
    ("Observation", "On arrival", "On discharge"),
    [("Blood pressure", "176/98", "134/82"), ("Pulse", "88", "72")],
    "Measure blood pressure at home. See your doctor in four weeks.",
)

# Type, title, age in days, pages, staff summary.
SAMPLE_RECORDS = [
    (RecordType.IMAGING, "Heart scan", 2, [HEART_SCAN], None),
    (
        RecordType.LAB,
        "Three-month blood test",
        9,
        [BLOOD_TEST, LIPID_TEST],
        "Your HbA1c, the three-month average of your blood sugar, is 6.9%, down from 7.3%. "
        "Your kidney and cholesterol results are within the lab’s ranges.\n\n"
        "The lab asks for a repeat test in three months.",
    ),
    (
        RecordType.DISCHARGE,
        None,
        75,
        [HOSPITAL_LETTER],
        "Your blood pressure came down from 176/98 to 134/82 during your stay. The hospital asks "
        "you to measure it at home and to see your doctor in four weeks.",
    ),
]


@patient_seed("records", order=40)
def seed_records(profile: Profile) -> None:
    for record_type, title, age_days, pages, summary in SAMPLE_RECORDS:
        issued_at = get_now() - timedelta(days=age_days)
        photos = [
            draw_document_photo(page, profile.display_name, issued_at.date()) for page in pages
        ]
        image_ids = [
            images.store_image(profile.id, FileStorage(BytesIO(photo), "page.jpg")).id
            for photo in photos
        ]
        record = records.create_record(
            profile, type=record_type, date=issued_at.date(), title=title, image_ids=image_ids
        )
        if summary:
            record.staff_summary = summary
            record.created_at = issued_at
            record.summarized_at = issued_at + timedelta(days=1)
