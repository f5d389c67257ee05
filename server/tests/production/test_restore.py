import io
import shutil
import subprocess

from PIL import Image

from dev.databases import create_temporary_database
from dev.production_stack.stack import run_production_stack
from tests.production.deployment import Caller, convert_to_libpq_url
from tests.production.load import PatientLoad

COMPARED_PATHS = ("/me", "/credits", "/devices", "/alerts", "/consultations")
RESTORED_VARIABLE_PREFIXES = ("SECRET_KEY", "ENCRYPTION_KEYS", "KANNEL_", "HYPERSWITCH_")


def upload_photo(patient):
    stream = io.BytesIO()
    Image.effect_noise((640, 480), 64).save(stream, "JPEG")
    return patient.send_request("POST", "/images", files={"file": ("lab.jpg", stream.getvalue())})[
        "id"
    ]


def read_account(stack, token, image_id):
    patient = Caller(stack, token)
    photo = stack.create_client().get(patient.get(f"/images/{image_id}")["url"]).raise_for_status()
    return [patient.get(path) for path in COMPARED_PATHS], photo.content


def test_restored_backup_serves_the_same_data(deployment, tmp_path):
    load = PatientLoad(deployment)
    load.upload_episode()
    load.pay_for_consultation()
    load.socket.shutdown()
    image_id = upload_photo(load.patient)
    expected_data = read_account(deployment.stack, load.patient.token, image_id)

    environment = deployment.stack.environment
    dump_path = tmp_path / "ringwell.dump"
    subprocess.run(["pg_dump", "-Fc", "-f", dump_path, deployment.database_url], check=True)
    shutil.copytree(environment["STORAGE_DIRECTORY"], tmp_path / "files")
    settings = {
        name: value
        for name, value in environment.items()
        if name.startswith(RESTORED_VARIABLE_PREFIXES)
    } | {"STORAGE_DIRECTORY": str(tmp_path / "files")}

    with create_temporary_database("ringwell_restored") as database_url:
        restore_command = ["pg_restore", "--no-owner", "-d", convert_to_libpq_url(database_url)]
        subprocess.run([*restore_command, dump_path], check=True)
        with run_production_stack(database_url, settings, ("redis", "api", "nginx")) as stack:
            assert read_account(stack, load.patient.token, image_id) == expected_data
