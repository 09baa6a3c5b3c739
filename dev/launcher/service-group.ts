export interface Service {
  stop(): Promise<unknown>;
}

/** Stops its services in the reverse order of their start. */
export class ServiceGroup {
  readonly #services: Service[] = [];

  /** If `startingService` rejects, the services added before it are stopped. */
  async add<Started extends Service>(startingService: Started | Promise<Started>): Promise<Started> {
    try {
      const service = await startingService;
      this.#services.push(service);
      return service;
    } catch (error) {
      await this.stop();
      throw error;
    }
  }

  async stop(): Promise<void> {
    for (const service of this.#services.splice(0).reverse()) await service.stop();
  }
}
