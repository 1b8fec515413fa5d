from celery import shared_task


@shared_task
def process_recomputation_requests(farm_id: str) -> None:
    """Requests stay in their table until a recomputation consumes them."""
