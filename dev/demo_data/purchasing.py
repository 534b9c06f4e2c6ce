from demo_data.workshop import Workshop


def simulate_day(workshop: Workshop) -> None:
    pass
