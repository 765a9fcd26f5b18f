from fastapi import APIRouter

router = APIRouter(tags=["app links"])
